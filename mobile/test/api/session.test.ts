import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryKeys } from '../../src/api/queryKeys';
import { createCustomerStore } from '../../src/stores/createCustomerStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { startApi, startSignedInApi } from '../support/apiHarness';
import { getSocket } from '../support/fakeSocket';
import { createAuthResult } from '../support/fixtures';

const CACHE_KEY = 'customer:customer-a:queries';
const CART_KEY = 'customer:customer-a:cart';

const useCartStore = createCustomerStore(() => ({ lines: [] }), { name: 'cart', version: 2 });
const flushCacheWrites = () => jest.advanceTimersByTimeAsync(3000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('restart', () => {
  it('restores the sign-in, the cache and the stores without a request', async () => {
    const { queryClient, platform } = await startSignedInApi();
    queryClient.setQueryData(queryKeys.addresses, [{ label: 'Home' }]);
    await AsyncStorage.setItem(
      CART_KEY,
      JSON.stringify({ state: { lines: ['laplap'] }, version: 2 }),
    );
    await flushCacheWrites();

    const restarted = await startApi({ platform });
    expect(useSessionStore.getState().status).toBe('signedIn');
    expect(restarted.queryClient.getQueryData(queryKeys.profile)).toMatchObject({
      name: 'Mere Kalo',
    });
    expect(restarted.queryClient.getQueryData(queryKeys.addresses)).toEqual([{ label: 'Home' }]);
    expect(useCartStore.getState().lines).toEqual(['laplap']);
  });

  it('is not signed in between an unmount and the next restore', async () => {
    const { stopServices } = await startSignedInApi();
    stopServices();
    expect(useSessionStore.getState().status).toBe('loading');
  });

  it('discards an unreadable cache and a store of another version', async () => {
    const { platform } = await startSignedInApi();
    await flushCacheWrites();
    await AsyncStorage.setItem(CACHE_KEY, '{"truncated');
    await AsyncStorage.setItem(
      CART_KEY,
      JSON.stringify({ state: { lines: 'old shape' }, version: 1 }),
    );
    const logSpies = ['error', 'warn'].map((level) =>
      jest.spyOn(console, level).mockImplementation(),
    );

    await startApi({ platform });
    logSpies.forEach((spy) => spy.mockRestore());
    expect(useSessionStore.getState().status).toBe('signedIn');
    expect(useCartStore.getState().lines).toEqual([]);
  });

  it('is signed out after a reinstall that left tokens in the keychain', async () => {
    const { platform } = await startSignedInApi();
    await AsyncStorage.clear();

    await startApi({ platform });
    expect(useSessionStore.getState().status).toBe('signedOut');
    expect(await platform.tokenStore.load()).toBeNull();
  });
});

describe('persisted cache', () => {
  it('keeps data whose refetch failed', async () => {
    const { api, queryClient, platform } = await startSignedInApi();
    const queryKey = queryKeys.wallet.balance;
    queryClient.setQueryData(queryKey, { balance: 500 });
    await queryClient.prefetchQuery({ queryKey, queryFn: () => api.get('/wallet'), staleTime: 0 });
    expect(queryClient.getQueryState(queryKey).status).toBe('error');
    queryClient.setQueryData(queryKeys.addresses, []);
    await flushCacheWrites();

    const restarted = await startApi({ platform });
    expect(restarted.queryClient.getQueryState(queryKey)).toMatchObject({
      status: 'success',
      data: { balance: 500 },
    });
  });

  it("fits Android's 2 MB row by dropping the oldest entries that Home does not need", async () => {
    const { queryClient, platform } = await startSignedInApi();
    for (let index = 0; index < 20; index++) {
      queryClient.setQueryData(queryKeys.restaurants.menu(`${index}`), '菜'.repeat(50_000));
      await flushCacheWrites();
    }
    expect(Buffer.byteLength(await AsyncStorage.getItem(CACHE_KEY))).toBeLessThan(2_000_000);

    const restarted = await startApi({ platform });
    expect(restarted.queryClient.getQueryData(queryKeys.profile)).toBeDefined();
    expect(restarted.queryClient.getQueryData(queryKeys.restaurants.menu('19'))).toBeDefined();
    expect(restarted.queryClient.getQueryData(queryKeys.restaurants.menu('0'))).toBeUndefined();
  });

  it('is not rewritten by a ping or a quote', async () => {
    const { queryClient } = await startSignedInApi();
    queryClient.setQueryData(queryKeys.orders.detail('order-1'), { version: 1, lastPing: null });
    await flushCacheWrites();
    AsyncStorage.setItem.mockClear();

    getSocket().receiveEvent('ping', { orderId: 'order-1', at: '2027-01-01T00:00:00Z' });
    queryClient.setQueryData(queryKeys.quotes.detail({}), { total: 800 });
    await flushCacheWrites();
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

describe('sign-out', () => {
  it('revokes the sign-in, closes the socket and keeps only device preferences', async () => {
    const { session, server, platform } = await startSignedInApi();
    await AsyncStorage.setItem('preferences', '{}');
    await session.signOut();
    await flushCacheWrites();

    expect(server.getRequests('POST /auth/logout')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ]);
    expect(getSocket().active).toBe(false);
    expect(await platform.tokenStore.load()).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']);
  });

  it('leaves nothing of customer A for customer B, even with a cache write pending', async () => {
    const { session, queryClient, platform } = await startSignedInApi();
    await jest.advanceTimersByTimeAsync(1);
    useCartStore.setState({ lines: ['secret of A'] });
    queryClient.setQueryData(queryKeys.addresses, ['secret of A']);
    queryClient.setQueryData(queryKeys.orders.detail('order-1'), { title: 'secret of A' });
    jest.clearAllMocks();

    await session.signOut();
    await session.startSession(createAuthResult({ id: 'customer-b' }));
    await flushCacheWrites();

    expect(platform.push.unregister).toHaveBeenCalledTimes(1);
    expect(platform.imagePicker.discardPhotos).toHaveBeenCalledTimes(1);
    expect(useCartStore.getState().lines).toEqual([]);
    expect(queryClient.getQueriesData({})).toMatchObject([
      [queryKeys.profile, { id: 'customer-b' }],
    ]);
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toMatch(/secret of A|customer-a/);
  });
});
