import { ignoreConflict } from './api-client.ts';
import type { SimulatorCommand, SimulatorSettings, SimulatorState } from './controls.ts';
import type { Task } from './task.ts';

function getTimerKey({ id, detail }: Task): string {
  return `${id} ${detail}`;
}

/** Holds nothing but timers. Tasks are listed anew on each tick, so they survive a restart. */
export class TaskRunner {
  private settings: SimulatorSettings = { isPaused: false, arePositionsStopped: false };
  private tasks: Task[] = [];
  private elapsedMsByKey = new Map<string, number>();

  constructor(private readonly listTasks: () => Promise<Task[]>) {}

  getState(): SimulatorState {
    return {
      ...this.settings,
      tasks: this.tasks.map(({ id, title, detail, actions }) => ({
        id,
        title,
        detail,
        actions: Object.keys(actions),
      })),
    };
  }

  updateSettings(changes: Partial<SimulatorSettings>): void {
    this.settings = { ...this.settings, ...changes };
  }

  async runCommand({ taskId, action }: SimulatorCommand): Promise<void> {
    const runAction = (await this.listTasks()).find(({ id }) => id === taskId)?.actions[action];
    if (!runAction) throw new Error(`Action is unavailable: taskId=${taskId}, action=${action}`);
    await runAction();
    this.tasks = await this.listTasks();
  }

  async runTick(intervalMs: number): Promise<void> {
    this.tasks = await this.listTasks();
    const stepMs = this.settings.isPaused ? 0 : intervalMs;
    this.elapsedMsByKey = new Map(
      this.tasks.map(getTimerKey).map((key) => [key, (this.elapsedMsByKey.get(key) ?? 0) + stepMs]),
    );
    await Promise.all(this.tasks.map((task) => this.advanceTask(task).catch(ignoreConflict)));
  }

  private async advanceTask(task: Task): Promise<void> {
    if (!task.automaticStep) return;
    const progress = (this.elapsedMsByKey.get(getTimerKey(task)) ?? 0) / task.automaticStep.delayMs;
    if (!this.settings.arePositionsStopped) await task.reportPosition?.(progress);
    if (progress >= 1 && !this.settings.isPaused) await task.automaticStep.run();
  }
}
