import { Database } from '@wantaem/backend';
import express, { Router } from 'express';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEV_PATHS } from '../protocol.ts';
import type { DevBackend } from '../server/backend.ts';
import { connectActors } from './actors.ts';
import { listBankTasks } from './bank-tasks.ts';
import { simulatorCommandSchema, simulatorSettingsSchema } from './controls.ts';
import { expireDeadline } from './deadlines.ts';
import { listOrderTasks } from './order-tasks.ts';
import { listReturnTasks } from './return-tasks.ts';
import { TaskRunner } from './task-runner.ts';
import { listTicketTasks } from './ticket-tasks.ts';

const TICK_INTERVAL_MS = 1000;

export async function createTaskRunner(backend: DevBackend): Promise<TaskRunner> {
  const actors = await connectActors(backend);
  const expireById = (id: string) => expireDeadline(backend.app.get(Database), id);
  return new TaskRunner(async () => {
    const taskLists = await Promise.all([
      listOrderTasks(actors, expireById),
      listBankTasks(actors.operator, expireById),
      listReturnTasks(actors.operator),
      listTicketTasks(actors.operator),
    ]);
    return taskLists.flat();
  });
}

async function runTicks(runner: TaskRunner): Promise<never> {
  for (;;) {
    await runner
      .runTick(TICK_INTERVAL_MS)
      .catch((error: Error) => console.error(`Simulator: ${error.message}`));
    await sleep(TICK_INTERVAL_MS);
  }
}

/** Plays the providers and the operator until the process ends. Returns the dev panel's routes. */
export async function startSimulator(backend: DevBackend): Promise<Router> {
  const runner = await createTaskRunner(backend);
  void runTicks(runner);

  const controls = Router()
    .get('/', (_request, response) => void response.json(runner.getState()))
    .post('/settings', (request, response) => {
      runner.updateSettings(simulatorSettingsSchema.partial().parse(request.body));
      response.sendStatus(204);
    })
    .post('/commands', (request, response) =>
      runner.runCommand(simulatorCommandSchema.parse(request.body)).then(
        () => response.sendStatus(204),
        (error: Error) => response.status(409).type('text').send(error.message),
      ),
    );
  return Router().use(DEV_PATHS.simulator, express.json(), controls);
}
