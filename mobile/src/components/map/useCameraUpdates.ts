import { useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapPadding } from '../../platform/map';
import type { CameraTarget, Viewport } from './viewport';

const ANIMATION_MS = 450;

export interface CameraUpdate {
  /** Null keeps the centre and zoom that the customer panned to. */
  target: CameraTarget | null;
  padding: MapPadding;
  durationMs: number;
}

/** Calls `updateCamera` for each viewport after the first. Call `recordGesture` on a gesture. */
export function useCameraUpdates(
  viewport: Viewport,
  isMapReady: boolean,
  updateCamera: (update: CameraUpdate) => void,
): { recordGesture: () => void } {
  const isMotionReduced = useReducedMotion();
  const appliedViewport = useRef(viewport);
  const isPanned = useRef(false);

  const applyViewport = useEffectEvent(({ target, padding }: Viewport) =>
    updateCamera({
      target: isPanned.current ? null : target,
      padding,
      durationMs: isMotionReduced ? 0 : ANIMATION_MS,
    }),
  );

  useEffect(() => {
    if (!isMapReady || viewport === appliedViewport.current) return;
    if (viewport.camera !== appliedViewport.current.camera) isPanned.current = false;
    appliedViewport.current = viewport;
    applyViewport(viewport);
  }, [viewport, isMapReady]);

  return {
    recordGesture: () => {
      isPanned.current = true;
    },
  };
}
