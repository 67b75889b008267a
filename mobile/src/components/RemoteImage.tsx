import type { ImageSize } from '@wantaem/domain';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePlatform } from '../platform';
import { useIsOffline } from '../stores/connectionStore';
import { createStyles } from '../theme';
import { ILLUSTRATIONS, type IllustrationName } from './illustrations';
import { LogoPattern } from './Logo';

interface RemoteImageProps {
  /** An API path, or null when the provider has uploaded no image. */
  imageUrl: string | null | undefined;
  size: ImageSize;
  /** Shown when there is no image or it fails to load. */
  fallback: IllustrationName;
  /** Sets the dimensions and the corner radius. */
  style: StyleProp<ViewStyle>;
}

export function RemoteImage({ imageUrl, size, fallback, style }: RemoteImageProps): ReactElement {
  const styles = useStyles();
  const { apiUrl } = usePlatform();
  // The connection state is part of the key, so that a failed image is retried on reconnection.
  const requestKey = `${imageUrl} ${useIsOffline()}`;
  const [failedKey, setFailedKey] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {imageUrl && requestKey !== failedKey ? (
        <Image
          source={{ uri: `${apiUrl}${imageUrl}?size=${size}` }}
          recyclingKey={imageUrl}
          cachePolicy="memory-disk"
          transition={150}
          onError={() => setFailedKey(requestKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <LogoPattern color="accent" />
          <Image source={ILLUSTRATIONS[fallback]} contentFit="contain" style={styles.fallback} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentSurface,
  },
  fallback: { width: '56%', height: '56%' },
}));
