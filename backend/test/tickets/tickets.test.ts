import { ticketSchema } from '@wantaem/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createCustomer } from '../support/actors.ts';
import { createFileForm } from '../support/api-client.ts';
import { countOutcomes } from '../support/concurrency.ts';
import { placeOrder } from '../support/orders.ts';
import { useAuditingOperator } from '../support/payments.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);
const PHOTO = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

async function openTicket() {
  const customer = await createCustomer(server);
  const order = await placeOrder(customer);
  const input = { orderId: order.id, issue: 'delay', text: 'No driver yet' };
  const ticket = await customer.post('/tickets', input, 'ticket-key');
  return { customer, order, input, ticket, path: `/tickets/${ticket.id}` };
}

test('creates one ticket from a repeated request', async () => {
  const { customer, order, input, ticket } = await openTicket();
  expect(ticketSchema.strict().parse(ticket)).toMatchObject({
    ...input,
    orderNumber: order.number,
    orderService: 'taxi',
    status: 'open',
    refundRequested: false,
    messages: [],
  });
  expect(await customer.post('/tickets', input, 'ticket-key')).toEqual(ticket);
  expect((await customer.get('/tickets')).items).toEqual([ticket]);
  expect((await operator.get('/operator/tickets?status=open')).items).toContainEqual(ticket);
});

test("support's reply reaches the customer as an event and a notification", async () => {
  const { customer, ticket, path } = await openTicket();
  const socket = await connectSocket(server, customer);
  await operator.post(`/operator${path}/messages`, { text: 'We are calling drivers' });
  await waitForEvent(socket, 'ticket', { ticketId: ticket.id });
  await waitForEvent(socket, 'notification', { type: 'support', ticketId: ticket.id });
  expect(await customer.get(path)).toMatchObject({
    status: 'answered',
    messages: [{ author: 'support', text: 'We are calling drivers', refundAmount: null }],
  });
  expect((await operator.get('/operator/tickets?status=open')).items).not.toContainEqual(
    expect.objectContaining({ id: ticket.id }),
  );
});

test("a customer's message reopens a resolved ticket", async () => {
  const { customer, path } = await openTicket();
  await countOutcomes(2, () => operator.post(`/operator${path}/resolve`, { text: 'Solved' }));
  expect(await operator.get(`/operator${path}`)).toMatchObject({ status: 'resolved' });
  await countOutcomes(2, () =>
    customer.post(`${path}/messages`, { text: 'Not yet' }, 'message-key'),
  );
  expect(await customer.get(path)).toMatchObject({
    status: 'open',
    messages: [{ text: 'Solved' }, { author: 'customer', text: 'Not yet' }],
  });
  expect((await operator.request('POST', `/operator${path}/resolve`)).body).toMatchObject({
    status: 'resolved',
    messages: { length: 2 },
  });
});

test('keeps every one of concurrent messages', async () => {
  const { customer, path } = await openTicket();
  const outcomes = await countOutcomes(10, (index) =>
    index % 2
      ? customer.post(`${path}/messages`, { text: `${index}` })
      : operator.post(`/operator${path}/messages`, { text: `${index}` }),
  );
  expect(outcomes).toEqual({ ok: 10 });
  expect((await customer.get(path)).messages).toHaveLength(10);
});

test('stores one photo, visible to its owner and the operator only', async () => {
  const { customer, path } = await openTicket();
  const first = await customer.post(`${path}/photo`, createFileForm(PHOTO));
  const { photoUrl } = await customer.post(`${path}/photo`, createFileForm(PHOTO));
  await expect(
    customer.post(`${path}/photo`, createFileForm(Buffer.from('text'))),
  ).rejects.toMatchObject({ code: 'INVALID_IMAGE' });
  expect(await sharp(await customer.get(photoUrl)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 40,
  });
  expect(await operator.get(photoUrl)).toEqual(await customer.get(photoUrl));
  await expect((await createCustomer(server)).get(photoUrl)).rejects.toMatchObject({
    statusCode: 404,
  });
  await expect(customer.get(first.photoUrl)).rejects.toMatchObject({ statusCode: 404 });
});

test("returns 404 for another customer's ticket and order", async () => {
  const { input, path } = await openTicket();
  const other = await createCustomer(server);
  const requests = [
    other.get(path),
    other.post(`${path}/messages`, { text: 'Hello' }),
    other.post(`${path}/photo`, createFileForm(PHOTO)),
    other.post('/tickets', input),
  ];
  expect(await countOutcomes(requests.length, (index) => requests[index])).toEqual({
    NOT_FOUND: 4,
  });
  expect((await other.get('/tickets')).items).toEqual([]);
});

test.each([
  [0, 400],
  [4000, 201],
  [4001, 400],
])('a message of %i characters returns %i', async (length, status) => {
  const { customer, path } = await openTicket();
  const response = await customer.request(
    'POST',
    `${path}/messages`,
    { text: 'a'.repeat(length) },
    { 'Idempotency-Key': 'key' },
  );
  expect(response.status).toBe(status);
});
