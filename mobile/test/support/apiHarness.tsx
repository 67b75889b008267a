import { onlineManager, QueryClientProvider, timeoutManager } from '@tanstack/react-query';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { ApiContext } from '../../src/api/ApiContext';
import { createApiServices } from '../../src/api/apiServices';
import { PlatformContext } from '../../src/platform';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { clearCustomerStorage } from '../../src/stores/customerStorage';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createFakePlatform } from './fakePlatform';
import { installFakeServer } from './fakeServer';
import { createAuthResult } from './fixtures';

// The cache's garbage collection timers would keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

let stopServices = () => {};

afterEach(async () => {
  await cleanup();
  stopServices();
  await clearCustomerStorage();
  await AsyncStorage.clear();
});

/** Starts the data layer on a fake server. A second call with the same `platform` is a restart. */
export async function startApi({ routes = {}, platform = createFakePlatform() } = {}) {
  stopServices();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  onlineManager.setOnline(true);

  const server = installFakeServer(routes);
  const services = createApiServices(platform);
  const sessionRestored = new Promise((resolve) => useSessionStore.subscribe(resolve));
  stopServices = services.startServices();
  await sessionRestored;

  const wrapper = ({ children }) => (
    <PlatformContext value={platform}>
      <ApiContext value={services}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    </PlatformContext>
  );
  return { ...services, server, platform, wrapper, stopServices };
}

export async function startSignedInApi(options?: Parameters<typeof startApi>[0]) {
  const harness = await startApi(options);
  await harness.session.startSession(createAuthResult());
  return harness;
}
