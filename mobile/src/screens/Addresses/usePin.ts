import { isInVanuatu, PORT_VILA, type AddressSnapshot, type Coordinates } from '@wantaem/domain';
import { useMemo, useState } from 'react';
import { useDeviceLocation, usePositionAddress } from '../../components/address';
import { createCenterCamera, ZOOM_LEVELS } from '../../components/map/camera';
import type { MapCamera } from '../../platform';

/** A target with `text` keeps that name; one without is named after the nearest landmark. */
type PinTarget = Coordinates & { text?: string };

export interface Pin {
  camera: MapCamera;
  /** Null while the landmark loads, and outside Vanuatu. */
  address: AddressSnapshot | null;
  isOutsideVanuatu: boolean;
  /** Records where a gesture left the map. */
  setCenter: (center: Coordinates) => void;
  /** Moves the map. */
  moveTo: (target: PinTarget) => void;
}

/** Starts at `initialTarget`, else at the device or in Port Vila. A late fix never moves a placed pin. */
export function usePin(initialTarget: PinTarget | null | undefined): Pin {
  const { position } = useDeviceLocation();
  const defaultTarget: PinTarget = initialTarget ?? position ?? PORT_VILA;
  const defaultCamera = useMemo(
    () => createCenterCamera(defaultTarget, ZOOM_LEVELS.street),
    [defaultTarget],
  );
  const [placement, setPlacement] = useState<{ target: PinTarget; camera: MapCamera }>();
  const { target, camera } = placement ?? { target: defaultTarget, camera: defaultCamera };
  const { lat, lng, text } = target;
  const isOutsideVanuatu = !isInVanuatu(target);
  const nearestAddress = usePositionAddress(text || isOutsideVanuatu ? null : target);
  return {
    camera,
    address: text ? { lat, lng, text } : nearestAddress,
    isOutsideVanuatu,
    setCenter: (center) => setPlacement({ target: center, camera }),
    moveTo: (newTarget) =>
      setPlacement({
        target: newTarget,
        camera: createCenterCamera(newTarget, ZOOM_LEVELS.street),
      }),
  };
}
