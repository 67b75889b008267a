import { PORT_VILA, type ProviderType } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import { creditWallet } from '../../../backend/test/support/payments.ts';
import { PASSWORD } from '../../../backend/test/support/sign-in.ts';
import type { Cluster } from './cluster.ts';
import { createRetryingClient } from './retrying-client.ts';

export const INITIAL_BALANCE = 50_000;

export async function registerFundedCustomer({ balancer, operator }: Cluster) {
  const { accessToken, user } = await createRetryingClient(balancer).post('/auth/register', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  });
  const client = createRetryingClient(balancer, { Authorization: `Bearer ${accessToken}` });
  await creditWallet(operator, client, INITIAL_BALANCE);
  return { ...client, id: user.id, accessToken };
}

export async function registerProvider({ balancer, operator }: Cluster, type: ProviderType) {
  const input = { type, name: `Test ${type}`, isOpen: true, ...PORT_VILA };
  const { id } = await operator.post('/operator/providers', input);
  const { apiKey } = await operator.post(`/operator/providers/${id}/api-keys`);
  return { ...createRetryingClient(balancer, { 'X-API-Key': apiKey }), id, apiKey };
}
