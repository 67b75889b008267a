import Constants from 'expo-constants';
import { Linking, Platform as NativePlatform, Share } from 'react-native';
import * as z from 'zod';
import type { Platform } from '../types';
import { createExpoLocationService } from './createExpoLocationService';
import { createMapboxMapView } from './createMapboxMapView';
import { createNetInfoConnectivity } from './createNetInfoConnectivity';
import { createNotifeePushService } from './createNotifeePushService';
import { createOidcSignIn } from './createOidcSignIn';
import { expoImagePicker } from './expoImagePicker';
import { secureTokenStore } from './secureTokenStore';

/** The `extra` field of app.config.ts. */
const buildSettingsSchema = z.object({
  applicationId: z.string(),
  apiUrl: z.string(),
  mapboxAccessToken: z.string(),
  googleAndroidClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
  facebookAppId: z.string().optional(),
});

export function createNativePlatform(): Platform {
  const settings = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  const googleClientId =
    NativePlatform.OS === 'ios' ? settings.googleIosClientId : settings.googleAndroidClientId;

  return {
    apiUrl: settings.apiUrl,
    MapView: createMapboxMapView(settings.mapboxAccessToken),
    tokenStore: secureTokenStore,
    push: createNotifeePushService(),
    location: createExpoLocationService(),
    imagePicker: expoImagePicker,
    connectivity: createNetInfoConnectivity(settings.apiUrl),
    socialSignIn: createOidcSignIn({
      applicationId: settings.applicationId,
      clientIds: { google: googleClientId, facebook: settings.facebookAppId },
    }),
    openSettings: () => Linking.openSettings(),
    shareText: async (message) => {
      await Share.share({ message });
    },
  };
}
