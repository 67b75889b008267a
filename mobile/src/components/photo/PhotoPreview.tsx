import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Card } from '../Card';

export const PHOTO_PREVIEW_HEIGHT = 220;

/** Shows the whole photo, so that the customer can check it. It is private, so it is never cached. */
export function PhotoPreview({ uri, label }: { uri: string; label: string }): ReactElement {
  return (
    <Card padding="none">
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        contentFit="contain"
        cachePolicy="none"
        style={{ height: PHOTO_PREVIEW_HEIGHT }}
      />
    </Card>
  );
}
