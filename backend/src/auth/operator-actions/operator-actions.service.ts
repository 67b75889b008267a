import { Inject, Injectable } from '@nestjs/common';
import type { OperatorAction, OperatorActionQuery, Page } from '@wantaem/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { Clock } from '../../common/clock.ts';
import { LOGGER, type Logger } from '../../common/logger.ts';
import { createPage, getPageBounds } from '../../common/pagination.ts';
import { matchOptional } from '../../database/conditions.ts';
import { Database } from '../../database/database.ts';
import { operatorActions } from '../auth.tables.ts';

const entityKeySchema = z.object({ id: z.string(), code: z.string() }).partial().catch({});

@Injectable()
export class OperatorActionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Writes the record first, so that no crash leaves an action without one. */
  async recordAction(
    request: Pick<OperatorAction, 'apiKeyId' | 'method' | 'path' | 'targetId' | 'reason'>,
    performAction: () => Promise<unknown>,
  ): Promise<unknown> {
    const id = randomUUID();
    await this.database.orm
      .insert(operatorActions)
      .values({ ...request, id, createdAt: this.clock.now().toISOString() });
    try {
      const result = await performAction();
      const entityKey = entityKeySchema.parse(result);
      await this.recordOutcome(id, {
        outcome: 'succeeded',
        resultId: entityKey.id ?? entityKey.code ?? null,
      });
      return result;
    } catch (error) {
      await this.recordOutcome(id, { outcome: 'failed', resultId: null });
      throw error;
    }
  }

  async listActions(query: OperatorActionQuery): Promise<Page<OperatorAction>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const rows = await this.database.orm
      .select()
      .from(operatorActions)
      .where(
        and(
          matchOptional(operatorActions.targetId, query.targetId),
          lt(operatorActions.sequence, beforeSequence),
        ),
      )
      .orderBy(desc(operatorActions.sequence))
      .limit(rowLimit);
    return createPage(rows, query, ({ sequence, ...action }) => action);
  }

  /** Never throws, because the response must report the action's own outcome. */
  private async recordOutcome(
    id: string,
    outcome: Pick<OperatorAction, 'outcome' | 'resultId'>,
  ): Promise<void> {
    await this.database.orm
      .update(operatorActions)
      .set(outcome)
      .where(eq(operatorActions.id, id))
      .catch((error: unknown) =>
        this.logger.error({ err: error, id }, 'Recording the outcome of an operator action failed'),
      );
  }
}
