import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NotificationEvent } from '@wantaem/domain';
import type { PushService } from '@wantaem/mobile/platform';
import { STORAGE_KEYS } from '../../protocol';
import { useDeviceSettings } from '../deviceSettings';
import { dismissBanner, showBanner } from './bannerStore';

const handlers = new Set<(notification: NotificationEvent) => void>();

export const pushService: PushService = {
  register: async () => {
    if (useDeviceSettings.getState().isPushDenied) return null;
    const pushId = (await AsyncStorage.getItem(STORAGE_KEYS.pushId)) ?? crypto.randomUUID();
    await AsyncStorage.setItem(STORAGE_KEYS.pushId, pushId);
    return pushId;
  },
  display: (notification) => {
    const { title, body } = notification;
    showBanner({
      title,
      body,
      onPress: () => handlers.forEach((handler) => handler(notification)),
    });
    return Promise.resolve();
  },
  onMessage: (handler) => {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  unregister: () => {
    dismissBanner();
    return AsyncStorage.removeItem(STORAGE_KEYS.pushId);
  },
};
