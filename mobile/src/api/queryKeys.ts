/** Keys nest, so invalidating a resource's `all` covers every entry below it. */
export const queryKeys = {
  appConfig: ['appConfig'],
  profile: ['profile'],
  addresses: ['addresses'],
  coupons: ['coupons'],
  notifications: {
    all: ['notifications'],
    list: ['notifications', 'list'],
    hasUnread: ['notifications', 'hasUnread'],
  },
  loyalty: { all: ['loyalty'], summary: ['loyalty', 'summary'], entries: ['loyalty', 'entries'] },
  orders: {
    all: ['orders'],
    lists: ['orders', 'list'],
    list: (filter: object) => ['orders', 'list', filter] as const,
    detail: (orderId: string) => ['orders', 'detail', orderId] as const,
    returns: (orderId: string) => ['orders', 'detail', orderId, 'returns'] as const,
  },
  wallet: {
    all: ['wallet'],
    balance: ['wallet', 'balance'],
    transactions: ['wallet', 'transactions'],
    transaction: (transactionId: string) => ['wallet', 'transaction', transactionId] as const,
    pendingTransfers: ['wallet', 'pendingTransfers'],
    transfer: (transferId: string) => ['wallet', 'transfer', transferId] as const,
  },
  tickets: {
    all: ['tickets'],
    list: ['tickets', 'list'],
    detail: (ticketId: string) => ['tickets', 'detail', ticketId] as const,
  },
  restaurants: {
    all: ['restaurants'],
    cuisines: ['restaurants', 'cuisines'],
    list: (filter: object) => ['restaurants', 'list', filter] as const,
    menu: (restaurantId: string | null, params: object) =>
      ['restaurants', 'menu', restaurantId, params] as const,
  },
  products: {
    all: ['products'],
    categories: ['products', 'categories'],
    list: (filter: object) => ['products', 'list', filter] as const,
    detail: (productId: string) => ['products', 'detail', productId] as const,
  },
  services: {
    all: ['services'],
    categories: ['services', 'categories'],
    list: (filter: object) => ['services', 'list', filter] as const,
    detail: (offerId: string) => ['services', 'detail', offerId] as const,
  },
  slots: {
    all: ['slots'],
    days: (offerId: string, filter: object) => ['slots', offerId, 'days', filter] as const,
    list: (offerId: string, filter: object) => ['slots', offerId, 'list', filter] as const,
  },
  quotes: { all: ['quotes'], detail: (input: object | null) => ['quotes', input] as const },
  places: {
    search: (params: object) => ['places', 'search', params] as const,
    reverse: (position: object | null) => ['places', 'reverse', position] as const,
  },
  deviceLocation: ['deviceLocation'],
  route: (endpoints: object) => ['route', endpoints] as const,
  attemptResult: (idempotencyKey: string) => ['attemptResult', idempotencyKey] as const,
  orderProgress: (orderId: string) => ['orderProgress', orderId] as const,
  privateImage: (path: string | null) => ['privateImage', path] as const,
} as const;

/** The resources that are saved for offline reading. */
export const PERSISTED_RESOURCES: readonly unknown[] = [
  'profile',
  'appConfig',
  'addresses',
  'coupons',
  'loyalty',
  'wallet',
  'notifications',
  'orders',
  'tickets',
  'services',
  'restaurants',
  'products',
] satisfies (keyof typeof queryKeys)[];
