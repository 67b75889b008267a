import { useEffect, useState } from 'react';
import { useNotificationEvents } from '../api/realtime/hooks';
import { openNotification } from '../navigation/openNotification';
import { usePlatform } from '../platform';
import { updatePreferences, usePreferencesStore } from '../stores/preferencesStore';
import { usePushPermissionStore } from '../stores/pushPermissionStore';

/** Returns this installation's `pushId`, or null while it is not registered. */
export function usePushNotifications(): string | null {
  const { push } = usePlatform();
  const isEnabled = usePreferencesStore((state) => state.areNotificationsEnabled);
  const [registeredId, setRegisteredId] = useState<string | null>(null);
  const pushId = isEnabled ? registeredId : null;

  useEffect(() => {
    if (!isEnabled) {
      void push.unregister();
      return;
    }
    let isCurrent = true;
    void push.register().then((installationId) => {
      if (!isCurrent) return;
      const isDenied = installationId === null;
      setRegisteredId(installationId);
      usePushPermissionStore.setState({ isDenied });
      // Permission is then requested again only when the customer turns the switch back on.
      if (isDenied) updatePreferences({ areNotificationsEnabled: false });
    });
    return () => {
      isCurrent = false;
      setRegisteredId(null);
    };
  }, [push, isEnabled]);

  useEffect(() => push.onMessage(openNotification), [push]);

  useNotificationEvents((notification) => {
    if (pushId && notification.pushId === pushId) void push.display(notification);
  });

  return pushId;
}
