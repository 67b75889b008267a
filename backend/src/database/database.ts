import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { Clock } from '../common/clock.ts';
import { LOGGER, type Logger } from '../common/logger.ts';
import { CONFIG, type DatabaseConfig } from '../config/config.ts';
import { isDatabaseUnavailable, throwQueryError } from './errors.ts';

// Both are shorter than the app's 10 s timeout, so that it receives a 503 instead.
const CONNECTION_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 8000;
/** Precedes the query timeout, after which PostgreSQL would keep the abandoned connection waiting. */
const LOCK_TIMEOUT_MS = 7000;
/** Releases the locks of an instance that stopped without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Either the pool or an open transaction. */
export interface Executor {
  readonly orm: NodePgDatabase;
}

export interface Transaction extends Executor {
  /** The one time that everything in the transaction is decided by and stamped with. */
  readonly now: Date;
  afterCommit(callback: () => void): void;
}

@Injectable()
export class Database implements Executor, OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly orm: NodePgDatabase;
  private readonly ormByConnection = new WeakMap<pg.PoolClient, NodePgDatabase>();

  constructor(
    @Inject(CONFIG) config: DatabaseConfig,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly clock: Clock,
  ) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      lock_timeout: LOCK_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    });
    // An 'error' event without a listener ends the process. The pool covers idle connections only.
    const logConnectionError = (error: Error): void =>
      logger.warn({ err: error }, 'Database connection lost');
    this.pool
      .on('error', logConnectionError)
      .on('connect', (connection) => connection.on('error', logConnectionError));
    this.orm = drizzle(this.pool, { casing: 'snake_case' });
  }

  /** Unlike Drizzle's `transaction`, reuses prepared queries and releases a broken connection. */
  async runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const connection = await this.pool.connect().catch(throwQueryError);
    const commitCallbacks: (() => void)[] = [];
    let result: Result;
    try {
      await connection.query('BEGIN').catch(throwQueryError);
      result = await work({
        orm: this.getOrm(connection),
        now: this.clock.now(),
        afterCommit: (callback) => commitCallbacks.push(callback),
      });
      await connection.query('COMMIT').catch(throwQueryError);
    } catch (error) {
      const isBroken =
        isDatabaseUnavailable(error) ||
        (await connection.query('ROLLBACK').then(
          () => false,
          () => true,
        ));
      connection.release(isBroken);
      throw error;
    }
    connection.release();
    for (const callback of commitCallbacks) callback();
    return result;
  }

  /** Runs a job with one transaction per row, so that a row that fails does not block the rest. */
  async processRows(
    rows: readonly { id: string }[],
    work: (transaction: Transaction, id: string) => Promise<unknown>,
  ): Promise<void> {
    for (const { id } of rows) {
      try {
        await this.runTransaction((transaction) => work(transaction, id));
      } catch (error) {
        if (isDatabaseUnavailable(error)) throw error;
        this.logger.error({ err: error, id }, 'Job failed for one row');
      }
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }

  private getOrm(connection: pg.PoolClient): NodePgDatabase {
    const orm =
      this.ormByConnection.get(connection) ?? drizzle(connection, { casing: 'snake_case' });
    this.ormByConnection.set(connection, orm);
    return orm;
  }
}
