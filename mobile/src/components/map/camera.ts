import { PORT_VILA, type Coordinates } from '@wantaem/domain';
import type { MapCamera } from '../../platform';

export const ZOOM_LEVELS = { neighborhood: 14.4, street: 16 } as const;

export function createCenterCamera(center: Coordinates | null, zoom: number): MapCamera {
  return { kind: 'center', center: center ?? PORT_VILA, zoom };
}
