import type { DevBackend } from '../server/backend.ts';
import type { Actors } from '../simulator/actors.ts';
import type { SeedClock } from './seed-clock.ts';

export interface SeedContext extends Actors {
  backend: DevBackend;
  clock: SeedClock;
}
