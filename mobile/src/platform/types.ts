import type {
  AuthTokens,
  Coordinates,
  NotificationEvent,
  SocialProvider,
  SocialSignInInput,
} from '@wantaem/domain';
import type { ComponentType } from 'react';
import type { MapViewProps } from './map';

type Unsubscribe = () => void;

export interface TokenStore {
  load(): Promise<AuthTokens | null>;
  save(tokens: AuthTokens): Promise<void>;
  clear(): Promise<void>;
}

export interface PushService {
  /** Returns the installation id, or null when permission is denied. */
  register(): Promise<string | null>;
  display(notification: NotificationEvent): Promise<void>;
  /** Calls `handler` when the customer opens a notification, also one that launched the app. */
  onMessage(handler: (notification: NotificationEvent) => void): Unsubscribe;
  /** Removes the displayed notifications and discards the installation id. */
  unregister(): Promise<void>;
}

export type LocationResult =
  { status: 'located'; position: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  getCurrentPosition(): Promise<LocationResult>;
}

export interface Photo {
  uri: string;
  /** Appends the JPEG to a multipart form; React Native and browsers represent files differently. */
  appendTo(form: FormData, fieldName: string): void;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoResult = { status: 'picked'; photo: Photo } | { status: 'cancelled' | 'denied' };

export interface ImagePicker {
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Deletes the app's copies of the photos picked so far. */
  discardPhotos(): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SocialSignIn {
  /** The providers that this build has client ids for. */
  providers: readonly SocialProvider[];
  /** Returns null when the customer dismisses the provider's page. */
  signIn(provider: SocialProvider): Promise<SocialSignInInput | null>;
}

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Platform {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  tokenStore: TokenStore;
  push: PushService;
  location: LocationService;
  imagePicker: ImagePicker;
  connectivity: Connectivity;
  socialSignIn: SocialSignIn;
  /** Opens the app's page in the system settings, where permissions are changed. */
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
