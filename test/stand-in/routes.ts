import { ApiError } from '@wantaem/backend';
import type { Inbox } from '@wantaem/dev';
import {
  addressInputSchema,
  cancelOrderInputSchema,
  isTerminalStatus,
  orderInputSchema,
  orderListQuerySchema,
  phoneStartInputSchema,
  phoneVerifyInputSchema,
  placeOrderInputSchema,
  saveCouponInputSchema,
  updateProfileInputSchema,
  type AppConfig,
  type AuthResult,
  type Page,
  type Wallet,
} from '@wantaem/domain';
import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import { randomInt, randomUUID } from 'node:crypto';
import type { Account, Accounts } from './account.ts';
import { cancelOrder, placeOrder } from './orders.ts';
import { createQuote, getUsableCoupon } from './quotes.ts';
import { AIRPORT, MARKET, MENUS, ROUTE } from './sample-data.ts';

type Route<Context> = [
  method: 'get' | 'post' | 'patch',
  path: string,
  handler: (context: Context, request: Request) => unknown,
];

const APP_CONFIG: AppConfig = {
  signInMethods: ['phone'],
  isPasswordResetAvailable: false,
  support: { phone: '+67822000', email: 'help@wantaem.example' },
};

function createPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

function getItem<Item>(items: Item[], isMatch: (item: Item) => boolean): Item {
  const item = items.find(isMatch);
  if (!item) throw new ApiError('NOT_FOUND');
  return item;
}

const getOrder = ({ orders }: Account, { params }: Request) =>
  getItem(orders, ({ id }) => id === params.id);

const PUBLIC_ROUTES: Route<{ accounts: Accounts; inbox: Inbox }>[] = [
  ['get', '/health', () => ({})],
  ['get', '/config', () => APP_CONFIG],
  [
    'post',
    '/auth/phone/start',
    ({ inbox }, { body }) => {
      const { phone } = phoneStartInputSchema.parse(body);
      return inbox.sendSms({ to: phone, text: `Your code is ${randomInt(100_000, 1_000_000)}` });
    },
  ],
  [
    'post',
    '/auth/phone/verify',
    ({ accounts, inbox }, { body }): AuthResult => {
      const { phone, code } = phoneVerifyInputSchema.parse(body);
      if (code !== inbox.readCode(phone)) throw new ApiError('INVALID_CODE');
      const { accessToken, refreshToken, user } = accounts.createAccount({ name: '', phone });
      return { accessToken, refreshToken, user };
    },
  ],
];

const CUSTOMER_ROUTES: Route<Account>[] = [
  ['get', '/me', ({ user }) => user],
  [
    'patch',
    '/me',
    ({ user }, { body }) => Object.assign(user, updateProfileInputSchema.parse(body)),
  ],
  ['get', '/wallet', ({ user }): Wallet => ({ balance: user.walletBalance, amountDue: 0 })],
  ['get', '/wallet/topups', () => createPage([])],
  ['get', '/wallet/transactions', () => createPage([])],
  ['get', '/notifications', () => createPage([])],
  ['get', '/coupons', () => createPage([])],
  [
    'post',
    '/coupons',
    (account, { body }) => getUsableCoupon(account, saveCouponInputSchema.parse(body).code),
  ],
  ['get', '/addresses', ({ addresses }) => createPage(addresses)],
  [
    'post',
    '/addresses',
    ({ id: userId, addresses }, { body }) => {
      addresses.unshift({ ...addressInputSchema.parse(body), id: randomUUID(), userId });
      return addresses[0];
    },
  ],
  ['get', '/places', () => createPage([MARKET, AIRPORT])],
  ['get', '/places/reverse', () => MARKET],
  ['get', '/route', () => ROUTE],
  ['get', '/restaurants', () => createPage(MENUS.map(({ restaurant }) => restaurant))],
  ['get', '/restaurants/cuisines', () => createPage([])],
  [
    'get',
    '/restaurants/:id/menu',
    (_account, { params }) => getItem(MENUS, ({ restaurant }) => restaurant.id === params.id),
  ],
  ['post', '/quotes', (account, { body }) => createQuote(account, orderInputSchema.parse(body))],
  [
    'post',
    '/orders',
    (account, { body }) => placeOrder(account, placeOrderInputSchema.parse(body)),
  ],
  [
    'get',
    '/orders',
    ({ orders }, { query }) => {
      const { state } = orderListQuerySchema.parse(query);
      return createPage(
        orders.filter(({ status }) => !state || isTerminalStatus(status) === (state === 'past')),
      );
    },
  ],
  ['get', '/orders/:id', getOrder],
  [
    'post',
    '/orders/:id/cancel',
    (account, request) => {
      const { expectedFee } = cancelOrderInputSchema.parse(request.body);
      return cancelOrder(account, getOrder(account, request), expectedFee);
    },
  ],
];

const sendApiError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof ApiError) response.status(error.body.statusCode).json(error.body);
  else next(error);
};

export function createApi(accounts: Accounts, inbox: Inbox): Express {
  const app = express().use(express.json());
  for (const [method, path, handler] of PUBLIC_ROUTES) {
    app[method](path, async (request, response) => {
      response.json(await handler({ accounts, inbox }, request));
    });
  }
  for (const [method, path, handler] of CUSTOMER_ROUTES) {
    app[method](path, (request, response) => {
      const account = accounts.findAccount(
        request.get('Authorization')?.replace('Bearer ', '') ?? '',
      );
      if (!account) throw new ApiError('UNAUTHENTICATED');
      response.json(handler(account, request));
    });
  }
  return app.use(sendApiError);
}
