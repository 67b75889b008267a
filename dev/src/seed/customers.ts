import type {
  AuthResult,
  BankTransfer,
  Order,
  OrderInput,
  PaymentMethod,
  Quote,
} from '@wantaem/domain';
import { ApiClient } from '../simulator/api-client.ts';
import { recordDeposit } from '../simulator/bank-tasks.ts';
import { advanceOrder } from '../simulator/order-actions.ts';
import type { DevBackend } from '../server/backend.ts';
import type { SeedContext } from './seed-context.ts';
import type { TestLogin } from './test-logins.ts';

/** Registers by email and verifies the phone number, so that both sign in. */
export async function registerCustomer(
  { apiUrl, inbox }: DevBackend,
  { name, email, password, phone }: TestLogin,
): Promise<ApiClient> {
  const { accessToken } = await new ApiClient(apiUrl).post<AuthResult>('/auth/register', {
    email,
    password,
  });
  const customer = new ApiClient(apiUrl, { Authorization: `Bearer ${accessToken}` });
  await customer.patch('/me', { name, phone });
  await customer.post('/me/phone/start', { phone });
  await customer.post('/me/phone/verify', { phone, code: inbox.readCode(phone) });
  return customer;
}

export async function topUpWallet(
  { operator, clock }: SeedContext,
  customer: ApiClient,
  amount: number,
): Promise<void> {
  const { reference } = await customer.post<BankTransfer>('/wallet/topups', { amount });
  clock.advanceMinutes(45);
  await recordDeposit(operator, reference, amount);
}

export async function placeOrder(
  customer: ApiClient,
  paymentMethod: PaymentMethod,
  input: OrderInput,
): Promise<Order> {
  const { total } = await customer.post<Quote>('/quotes', input);
  return customer.post('/orders', { ...input, paymentMethod, expectedTotal: total });
}

/** Advances the order by one status after each of `intervalsMinutes`. */
export async function replayStatuses(
  context: SeedContext,
  customer: ApiClient,
  { id }: Order,
  intervalsMinutes: number[],
): Promise<void> {
  for (const minutes of intervalsMinutes) {
    context.clock.advanceMinutes(minutes);
    await advanceOrder(context, await customer.get<Order>(`/orders/${id}`));
  }
}
