import type { Camera, CameraStop, MapState } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type Ref } from 'react';
import { toLngLat, useCameraUpdates, type CameraUpdate, type Viewport } from '../../components/map';
import type { MapViewProps } from '../map';

/** `onMapIdle` would also wait for tiles, which on a weak signal takes many seconds. */
const GESTURE_DEBOUNCE_MS = 150;

interface MapboxCamera {
  cameraRef: Ref<Camera>;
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
  // State, because MapView mounts its children only after its own layout.
  const [camera, setCamera] = useState<Camera | null>(null);
  const [initialStop] = useState(() => toCameraStop({ ...viewport, durationMs: 0 }));
  const reportTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelReport(): void {
    clearTimeout(reportTimer.current);
    reportTimer.current = undefined;
  }

  const { recordGesture } = useCameraUpdates(viewport, camera !== null, (update) => {
    if (update.target) cancelReport();
    camera?.setCamera(toCameraStop(update));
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

  return { cameraRef: setCamera, initialStop, handleCameraChanged };
}
