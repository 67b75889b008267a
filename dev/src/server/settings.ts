import { resolve } from 'node:path';
import * as z from 'zod';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .default('postgres://postgres:postgres@127.0.0.1:5432/wantaem_dev'),
  // npm runs the script in the workspace; INIT_CWD is where the command was typed.
  MAP_DATA_FILE: z
    .string()
    .transform((path) => resolve(process.env.INIT_CWD ?? '', path))
    .optional(),
});

export function loadSettings(): z.infer<typeof settingsSchema> {
  const result = settingsSchema.safeParse(process.env);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
