import type { Camera, CameraStop, MapState } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { toLngLat, useCameraUpdates, type CameraUpdate, type Viewport } from '../../components/map';
import type { MapViewProps } from '../map';

/** `onMapIdle` would also wait for tiles, which on a weak signal takes many seconds. */
const GESTURE_DEBOUNCE_MS = 150;

interface MapboxCamera {
  cameraRef: RefObject<Camera | null>;
  initialStop: CameraStop;
  handleCameraChanged: (state: MapState) => void;
}

function toCameraStop({ target, padding, durationMs }: CameraUpdate): CameraStop {
  return {
    ...(target && { centerCoordinate: toLngLat(target.center), zoomLevel: target.zoom }),
    padding: {
      paddingTop: padding.top,
      paddingBottom: padding.bottom,
      paddingLeft: 0,
      paddingRight: 0,
    },
    animationMode: durationMs > 0 ? 'easeTo' : 'none',
    animationDuration: durationMs,
  };
}

export function useMapboxCamera(
  viewport: Viewport,
  onCenterChange: MapViewProps['onCenterChange'],
): MapboxCamera {
  const cameraRef = useRef<Camera>(null);
  const [initialStop] = useState(() => toCameraStop({ ...viewport, durationMs: 0 }));
  const reportTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelReport(): void {
    clearTimeout(reportTimer.current);
    reportTimer.current = undefined;
  }

  const { recordGesture } = useCameraUpdates(viewport, true, (update) => {
    if (update.target) cancelReport();
    cameraRef.current?.setCamera(toCameraStop(update));
  });
  useEffect(() => cancelReport, []);

  function handleCameraChanged({ gestures, properties }: MapState): void {
    // A fling keeps moving after `isGestureActive` turns false, so a pending report follows it.
    if (!gestures.isGestureActive && reportTimer.current === undefined) return;
    const [lng, lat] = properties.center;
    if (lng === undefined || lat === undefined) return;
    recordGesture();
    cancelReport();
    reportTimer.current = setTimeout(() => {
      reportTimer.current = undefined;
      onCenterChange?.({ lat, lng });
    }, GESTURE_DEBOUNCE_MS);
  }

  return { cameraRef, initialStop, handleCameraChanged };
}
