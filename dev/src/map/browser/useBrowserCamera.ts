import { toLngLat, useCameraUpdates, type Viewport } from '@wantaem/mobile/map';
import type { MapViewProps } from '@wantaem/mobile/platform';
import type { MapLibreEvent, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';

export function useBrowserCamera(
  map: MapLibreMap | null,
  viewport: Viewport,
  onCenterChange: MapViewProps['onCenterChange'],
): void {
  const isGestureActive = useRef(false);

  useEffect(() => void map?.resize(), [map, viewport.width, viewport.height]);

  const { recordGesture } = useCameraUpdates(
    viewport,
    map !== null,
    ({ target, padding, durationMs }) => {
      if (target) isGestureActive.current = false;
      map?.easeTo({
        ...(target && { center: toLngLat(target.center), zoom: target.zoom }),
        padding,
        duration: map.loaded() ? durationMs : 0,
      });
    },
  );

  const handleMove = useEffectEvent(({ originalEvent }: { originalEvent?: unknown }) => {
    if (!originalEvent) return;
    isGestureActive.current = true;
    recordGesture();
  });

  const handleMoveEnd = useEffectEvent(({ target }: MapLibreEvent) => {
    if (!isGestureActive.current) return;
    isGestureActive.current = false;
    const { lat, lng } = target.getCenter();
    onCenterChange?.({ lat, lng });
  });

  useEffect(() => {
    const subscriptions = [
      map?.on('move', handleMove),
      // The moves that a single notch of the wheel causes have no `originalEvent`.
      map?.on('wheel', handleMove),
      map?.on('moveend', handleMoveEnd),
    ];
    return () => subscriptions.forEach((subscription) => subscription?.unsubscribe());
  }, [map]);
}
