import type { Coordinates } from '@wantaem/domain';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapMarker } from '../../platform/map';

const MIN_GLIDE_MS = 300;
const MAX_GLIDE_MS = 2500;
/** 25 frames a second look smooth at a vehicle's pace, and spare an inexpensive phone. */
const FRAME_MS = 40;

export interface MarkerPose extends Coordinates {
  heading: number;
}

function interpolatePose(from: MarkerPose, to: MarkerPose, progress: number): MarkerPose {
  const shortestTurn = ((to.heading - from.heading + 540) % 360) - 180;
  return {
    lat: from.lat + (to.lat - from.lat) * progress,
    lng: from.lng + (to.lng - from.lng) * progress,
    heading: (from.heading + shortestTurn * progress + 360) % 360,
  };
}

/** Where to draw `marker` now. A vehicle glides for about as long as its positions are apart. */
export function useMarkerPose(marker: MapMarker): MarkerPose {
  const { lat, lng } = marker.position;
  const isVehicle = 'heading' in marker;
  const heading = isVehicle ? marker.heading : 0;
  const isAnimated = !useReducedMotion() && isVehicle;
  const [pose, setPose] = useState({ lat, lng, heading });
  const drawnPose = useRef(pose);
  const previousUpdateMs = useRef(0);

  useEffect(() => {
    const [from, to, startMs] = [drawnPose.current, { lat, lng, heading }, Date.now()];
    const intervalMs = startMs - previousUpdateMs.current;
    previousUpdateMs.current = startMs;
    if (!isAnimated || (from.lat === lat && from.lng === lng && from.heading === heading)) return;

    const durationMs = Math.min(MAX_GLIDE_MS, Math.max(MIN_GLIDE_MS, intervalMs));
    const timer = setInterval(() => {
      const progress = (Date.now() - startMs) / durationMs;
      const isGliding = progress >= 0 && progress < 1;
      drawnPose.current = isGliding ? interpolatePose(from, to, progress) : to;
      setPose(drawnPose.current);
      if (!isGliding) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [lat, lng, heading, isAnimated]);

  return isAnimated ? pose : { lat, lng, heading };
}
