import * as z from 'zod';

export const simulatorSettingsSchema = z.object({
  isPaused: z.boolean(),
  arePositionsStopped: z.boolean(),
});
export type SimulatorSettings = z.infer<typeof simulatorSettingsSchema>;

export const simulatorCommandSchema = z.object({ taskId: z.string(), action: z.string() });
export type SimulatorCommand = z.infer<typeof simulatorCommandSchema>;

export interface TaskSummary {
  /** The id of the order, transfer, deposit, return or ticket. */
  id: string;
  title: string;
  /** Describes the entity's state. A change restarts the task's timer. */
  detail: string;
  actions: string[];
}

export interface SimulatorState extends SimulatorSettings {
  tasks: TaskSummary[];
}
