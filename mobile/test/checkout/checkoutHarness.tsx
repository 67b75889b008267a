import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from '../../src/components';
import {
  AttemptBanner,
  PaymentSection,
  PlaceOrderButton,
  useAttemptRecovery,
  useCheckout,
} from '../../src/components/checkout';
import { navigationRef } from '../../src/navigation';
import { PromotionsScreen } from '../../src/screens/Promotions/PromotionsScreen';
import { TopUpScreen } from '../../src/screens/Wallet/TopUpScreen';
import { resetCustomerStores } from '../../src/stores/createCustomerStore';
import { startApi, startSignedInApi } from '../support/apiHarness';
import { createErrorResponse } from '../support/fakeServer';

// Longer than the transport's retry delay plus one retry of the key's resolution.
configure({ asyncUtilTimeout: 15_000 });

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

function HomeScreen() {
  useAttemptRecovery();
  return <AttemptBanner />;
}

function CheckoutScreen({ route }) {
  const checkout = useCheckout({
    service: 'food',
    providerId: 'restaurant-1',
    dropoff: { lat: -17.74, lng: 168.31, text: 'Nambatu' },
    items: [{ refId: 'item-1', qty: route.params.qty ?? 1 }],
  });
  return (
    <>
      <PaymentSection checkout={checkout} />
      <PlaceOrderButton checkout={checkout} />
    </>
  );
}

const SCREENS = {
  Home: HomeScreen,
  Checkout: CheckoutScreen,
  TopUp: TopUpScreen,
  Promotions: PromotionsScreen,
  OrderTracking: BlankScreen,
  BankTransfer: BlankScreen,
};

/** A wallet of 2,000 and an item of 800, with the server's idempotency rules. */
export function createFakeBackend(overrides = {}) {
  const state = {
    balance: 2000,
    amountDue: 0,
    unitPrice: 800,
    points: 250,
    topUpCount: 0,
    couponError: undefined,
    ...overrides,
  };
  const resultsByKey = new Map();
  const calculateTotal = (body) => state.unitPrice * body.items[0].qty;

  function runOnce(handleRequest) {
    return ({ headers, body }) => {
      const key = headers['Idempotency-Key'];
      if (resultsByKey.has(key)) {
        return resultsByKey.get(key) ?? createErrorResponse('IDEMPOTENCY_KEY_VOIDED');
      }
      const result = handleRequest(body);
      if (!result.isAxiosError) resultsByKey.set(key, result);
      return result;
    };
  }

  const handlers = {
    'GET /wallet': () => ({ balance: state.balance, amountDue: state.amountDue }),
    'GET /wallet/topups': { items: [], nextCursor: null },
    'GET /coupons': { items: [], nextCursor: null },
    'GET /loyalty': () => ({ points: state.points }),
    'POST /quotes': ({ body }) => {
      const total = calculateTotal(body);
      return {
        total,
        subtotal: total,
        deliveryFee: 0,
        discount: 0,
        priceLines: [],
        distanceKm: 1,
        couponCode: null,
        couponError: state.couponError,
      };
    },
    'POST /orders': runOnce((body) => {
      if (body.expectedTotal !== calculateTotal(body)) return createErrorResponse('PRICE_CHANGED');
      if (body.paymentMethod === 'wallet') state.balance -= body.expectedTotal;
      const bankTransfer = body.paymentMethod === 'bank' ? { id: 'transfer-1' } : null;
      return { ...body, id: 'order-1', status: 'placed', version: 1, lastPing: null, bankTransfer };
    }),
    'POST /wallet/topups': runOnce(() => ({ id: `transfer-${++state.topUpCount}` })),
    'POST /loyalty/redemptions': runOnce(() => {
      state.points -= 100;
      return { code: 'POEN-1' };
    }),
    'POST /idempotency-keys/:key/resolve': ({ url }) => {
      const key = url.split('/')[2];
      if (!resultsByKey.has(key)) resultsByKey.set(key, null);
      return { result: resultsByKey.get(key) };
    },
  };
  // Tests replace entries of `routes` to inject faults, and call `handlers` for the real effect.
  const routes = new Proxy(
    { ...handlers },
    { get: (target, route) => target[String(route).replace(/keys\/[^/]+/, 'keys/:key')] },
  );
  return { state, handlers, routes };
}

async function renderNavigator({ wrapper }, routeNames: string[]) {
  await render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: routeNames.map((name) => ({ name, params: {} })) }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>,
    { wrapper },
  );
}

export async function openScreen({ routes }, routeName = 'Checkout') {
  const harness = await startSignedInApi({ routes });
  await renderNavigator(harness, ['Home', routeName]);

  /** Discards everything in memory and starts again from the device's storage. */
  async function restartApp() {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await cleanup();
    harness.queryClient.clear();
    resetCustomerStores();
    await AsyncStorage.multiSet(storedEntries);
    await renderNavigator(await startApi({ routes, platform: harness.platform }), ['Home']);
  }
  return { ...harness, restartApp };
}

export async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export function getRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

export function createPendingResponse() {
  return new Promise(() => {});
}
