import { STREETS_SOURCE } from '@wantaem/mobile/map';
import { createStyles, fonts, spacing } from '@wantaem/mobile/theme';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { Text } from 'react-native';

interface AttributionProps {
  map: MapLibreMap;
  bottom: number;
}

/** The credit that the tile server asks for, if any. */
export function Attribution({ map, bottom }: AttributionProps): ReactElement | null {
  const styles = useStyles();
  const [text, setText] = useState<string>();

  useEffect(() => {
    const subscription = map.on('sourcedata', () =>
      setText(map.getSource(STREETS_SOURCE)?.attribution),
    );
    return () => subscription.unsubscribe();
  }, [map]);

  return text ? <Text style={[styles.text, { bottom }]}>{text}</Text> : null;
}

const useStyles = createStyles(({ colors }) => ({
  text: {
    position: 'absolute',
    left: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.map.land,
    color: colors.textSecondary,
    fontFamily: fonts.regular,
    fontSize: 10,
    pointerEvents: 'none',
  },
}));
