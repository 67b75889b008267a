import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryKeys } from '../../src/api/queryKeys';
import { useProfileSync } from '../../src/hooks/useProfileSync';
import { usePushNotifications } from '../../src/hooks/usePushNotifications';
import { navigationRef } from '../../src/navigation';
import { SettingsScreen } from '../../src/screens/Settings/SettingsScreen';
import { updatePreferences } from '../../src/stores/preferencesStore';
import { createFakePlatform } from '../support/fakePlatform';
import { getSocket } from '../support/fakeSocket';
import { createAuthResult } from '../support/fixtures';
import { renderScreen } from '../support/renderScreen';

function SettingsWithPush(props) {
  useProfileSync(usePushNotifications());
  return <SettingsScreen {...props} />;
}

async function renderSettings(installationId = 'push-1', platform = createFakePlatform()) {
  const { user } = createAuthResult();
  platform.push.register.mockResolvedValue(installationId);
  const { queryClient } = await renderScreen(SettingsWithPush, {
    platform,
    routeNames: ['Ticket', 'BankTransfer', 'OrderTracking', 'Wallet'],
    routes: { 'PATCH /me': ({ body }) => ({ ...Object.assign(user, body) }) },
  });
  await waitFor(() => expect(user.pushId).toBe(installationId));
  return { user, queryClient, push: platform.push };
}

const receiveNotification = (pushId) =>
  act(() => getSocket().receiveEvent('notification', { pushId }));

beforeEach(() => updatePreferences({ language: 'en', areNotificationsEnabled: true }));

it('displays only the notifications for the pushId of this installation', async () => {
  const { push } = await renderSettings();
  for (const pushId of ['push-2', null, 'push-1']) await receiveNotification(pushId);
  expect(push.display.mock.calls).toEqual([[{ pushId: 'push-1' }]]);
});

it('clears pushId while the switch is off and saves a new one afterwards', async () => {
  const { user, push } = await renderSettings();
  await fireEvent.press(screen.getByRole('switch'));
  await receiveNotification('push-1');
  await waitFor(() => expect(user.pushId).toBeNull());
  expect(push.display).not.toHaveBeenCalled();

  push.register.mockResolvedValue('push-2');
  await fireEvent.press(screen.getByRole('switch'));
  await waitFor(() => expect(user.pushId).toBe('push-2'));
});

it('turns the switch off and explains why when permission is denied', async () => {
  const { push } = await renderSettings(null);
  await receiveNotification(null);
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText(/blocks notifications/)).toBeOnTheScreen();
  expect(push.display).not.toHaveBeenCalled();
});

it.each([
  [
    { ticketId: 't', orderId: 'o' },
    { name: 'Ticket', params: { ticketId: 't' } },
  ],
  [
    { bankTransferId: 'b', orderId: 'o' },
    { name: 'BankTransfer', params: { transferId: 'b' } },
  ],
  [{ orderId: 'o' }, { name: 'OrderTracking', params: { orderId: 'o' } }],
  [{}, { name: 'Wallet' }],
])('opens the notification %j at %j', async (notification, expectedRoute) => {
  const { push } = await renderSettings();
  const [handleTap] = push.onMessage.mock.lastCall;
  await act(() => handleTap(notification));
  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});

it('opens the notification that launched the app', async () => {
  const platform = createFakePlatform();
  platform.push.onMessage.mockImplementation((handleTap) => void handleTap({ orderId: 'o' }));
  await renderSettings('push-1', platform);
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'OrderTracking' });
});

it('opens one screen per order', async () => {
  const { push } = await renderSettings();
  const [handleTap] = push.onMessage.mock.lastCall;
  for (const orderId of ['first', 'first', 'second']) await act(() => handleTap({ orderId }));
  expect(navigationRef.getRootState().routes.slice(2)).toMatchObject([
    { params: { orderId: 'first' } },
    { params: { orderId: 'second' } },
  ]);
});

it('keeps the pushId of another phone while this one has no notifications', async () => {
  const { user, queryClient } = await renderSettings(null);
  user.pushId = 'other-phone';
  await act(() => queryClient.setQueryData(queryKeys.profile, { ...user }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Bislama' }));
  await waitFor(() => expect(user.language).toBe('bi'));
  expect(user.pushId).toBe('other-phone');
});

it('saves the chosen language to the profile', async () => {
  const { user } = await renderSettings();
  await fireEvent.press(screen.getByRole('radio', { name: 'Bislama' }));
  await waitFor(() => expect(user.language).toBe('bi'));
  expect(screen.getByText('Ol seting')).toBeOnTheScreen();
});
