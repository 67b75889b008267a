import { nameSchema } from '@wantaem/domain';
import { parseArgs } from 'node:util';
import { createApiKey } from '../auth/api-keys/create-api-key.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const { values } = parseArgs({ options: { name: { type: 'string' } } });
  const name = nameSchema.safeParse(values.name).data;
  if (!name) throw new Error('Usage: npm run create-api-key -- --name NAME');
  const { id, apiKey } = await createApiKey(database, { name });
  console.log(`Created operator key ${id}. It is shown only once:\n${apiKey}`);
});
