import AsyncStorage from '@react-native-async-storage/async-storage';
import { placeOrderInputSchema, userSchema, walletSchema } from '@wantaem/domain';
import { queryKeys } from '../../src/api/queryKeys';
import { useAttemptStore } from '../../src/stores/attemptStore';
import { useCartStore } from '../../src/stores/cartStore';
import { useCheckoutStore } from '../../src/stores/checkoutStore';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import storage from '../fixtures/storage-1.0.0.json';
import { startApi } from '../support/apiHarness';
import { createFakePlatform } from '../support/fakePlatform';

it('opens the storage that version 1.0.0 left in the middle of a checkout', async () => {
  const platform = createFakePlatform();
  await platform.tokenStore.save({ accessToken: 'access-1', refreshToken: 'refresh-1' });
  await AsyncStorage.multiSet(Object.entries(storage));

  await usePreferencesStore.persist.rehydrate();
  const { queryClient } = await startApi({ platform });

  expect(useSessionStore.getState().status).toBe('signedIn');
  expect(usePreferencesStore.getState()).toMatchObject({ language: 'bi', theme: 'light' });
  expect(useCartStore.getState().lines).toMatchObject([{ name: 'Coconut fish curry', qty: 1 }]);
  expect(useCheckoutStore.getState().paymentMethod).toBe('wallet');
  expect(placeOrderInputSchema.parse(useAttemptStore.getState().attempt.body).expectedTotal).toBe(
    1058,
  );
  expect(userSchema.parse(queryClient.getQueryData(queryKeys.profile)).name).toBe('Leiwia Kalo');
  expect(walletSchema.parse(queryClient.getQueryData(queryKeys.wallet.balance)).amountDue).toBe(0);
});
