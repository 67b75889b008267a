import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';
import { createNotifeePushService } from '../../src/platform/native/createNotifeePushService';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const event = {
  id: 'n-1',
  title: 'Driver arriving',
  body: 'Kalo is close',
  orderId: 'order-1',
  ticketId: null,
};

async function displayEvent(push, displayedEvent = event) {
  await push.display(displayedEvent);
  return notifee.displayNotification.mock.lastCall[0];
}

const flushPromises = () => new Promise(setImmediate);

beforeEach(() => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('keeps one installation id until unregister, which also removes the notifications', async () => {
  const pushId = await createNotifeePushService().register();
  const push = createNotifeePushService();
  expect(await push.register()).toBe(pushId);

  await push.unregister();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(await push.register()).not.toBe(pushId);
});

it('returns null when permission is denied', async () => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
  expect(await createNotifeePushService().register()).toBeNull();
});

it("displays a notification and a channel that notifee's own validators accept", async () => {
  const notification = await displayEvent(createNotifeePushService());
  expect(validateNotification(notification)).toMatchObject({
    title: event.title,
    body: event.body,
  });
  expect(validateChannel(notifee.createChannel.mock.lastCall[0]).id).toBe(
    notification.android.channelId,
  );
});

it('escapes markup on Android', async () => {
  const platformMock = jest.replaceProperty(Platform, 'OS', 'android');
  const { body } = await displayEvent(createNotifeePushService(), {
    ...event,
    body: 'Fish & <b>chips',
  });
  platformMock.restore();
  expect(body).toBe('Fish &amp; &lt;b>chips');
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a press from %s, and no other event',
  async (source) => {
    const push = createNotifeePushService();
    const handler = jest.fn();
    push.onMessage(handler);
    const detail = { notification: await displayEvent(push) };
    const [sendEvent] = notifee[source].mock.lastCall;

    await sendEvent({ type: EventType.DISMISSED, detail });
    expect(handler).not.toHaveBeenCalled();
    await sendEvent({ type: EventType.PRESS, detail });
    expect(handler.mock.calls).toEqual([[event]]);
  },
);

it('delivers the press that launched the app once, to a handler that is added later', async () => {
  const push = createNotifeePushService();
  const notification = await displayEvent(push);
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification },
  });

  const handler = jest.fn();
  push.onMessage(handler);
  await flushPromises();
  expect(handler.mock.calls).toEqual([[event]]);
});

it("replaces an order's notification, and delivers the press of each one", async () => {
  const push = createNotifeePushService();
  const handler = jest.fn();
  push.onMessage(handler);
  const [sendEvent] = notifee.onForegroundEvent.mock.lastCall;

  for (const id of ['n-1', 'n-2']) {
    const notification = await displayEvent(push, { ...event, id });
    expect(notification.id).toBe('order-1');
    sendEvent({ type: EventType.PRESS, detail: { notification } });
  }
  expect(handler.mock.calls).toMatchObject([[{ id: 'n-1' }], [{ id: 'n-2' }]]);
});
