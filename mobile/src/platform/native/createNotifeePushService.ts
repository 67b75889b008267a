import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NotificationEvent } from '@wantaem/domain';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { PushService } from '../types';

const PUSH_ID_KEY = 'pushId';
const CHANNEL = {
  id: 'updates',
  name: 'Wantaem',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** The drawable that app.config.ts adds. */
const SMALL_ICON = 'notification_icon';

/** On Android, notifee renders the title and body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

async function registerInstallation(): Promise<string | null> {
  const { authorizationStatus } = await notifee.requestPermission();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return null;
  const pushId = (await AsyncStorage.getItem(PUSH_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(PUSH_ID_KEY, pushId);
  return pushId;
}

async function displayNotification(event: NotificationEvent): Promise<void> {
  const body = escapeText(event.body);
  await notifee.displayNotification({
    // An order's new status replaces its previous one in the notification tray.
    id: event.orderId ?? event.id,
    title: escapeText(event.title),
    body,
    data: { event: JSON.stringify(event) },
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: SMALL_ICON,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Call it while the entry module loads, because notifee needs its background handler by then. */
export function createNotifeePushService(): PushService {
  const handlers = new Set<(event: NotificationEvent) => void>();
  const pressedEventIds = new Set<string>();
  let pendingEvent: NotificationEvent | null = null;

  function deliverPendingEvent(): void {
    const event = pendingEvent;
    if (!event || handlers.size === 0) return;
    pendingEvent = null;
    for (const handler of handlers) handler(event);
  }

  function handlePress(notification?: Notification): void {
    const json = notification?.data?.event;
    if (typeof json !== 'string') return;
    const event = JSON.parse(json) as NotificationEvent;
    // A press that launches the app is an event, and remains the initial notification.
    if (pressedEventIds.has(event.id)) return;
    pressedEventIds.add(event.id);
    pendingEvent = event;
    deliverPendingEvent();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return {
    register: registerInstallation,
    display: displayNotification,
    onMessage: (handler) => {
      handlers.add(handler);
      deliverPendingEvent();
      // Android reads it from the activity, which may not exist while the entry module loads.
      void notifee.getInitialNotification().then((initial) => handlePress(initial?.notification));
      return () => void handlers.delete(handler);
    },
    unregister: async () => {
      pendingEvent = null;
      await Promise.all([notifee.cancelAllNotifications(), AsyncStorage.removeItem(PUSH_ID_KEY)]);
    },
  };
}
