import type { TaskSummary } from './controls.ts';

export type Action = () => Promise<unknown>;

/** What a provider or the operator can do with one entity in its current state. */
export interface Task extends Omit<TaskSummary, 'actions'> {
  /** The dev panel's buttons, by label. */
  actions: Record<string, Action>;
  /** Runs once the state has lasted `delayMs`. */
  automaticStep?: { delayMs: number; run: Action };
  /** `progress` is the elapsed fraction of `automaticStep.delayMs`. */
  reportPosition?: (progress: number) => Promise<void>;
}
