import { Injectable } from '@nestjs/common';
import { MINUTE_MS, type LedgerAudit } from '@wantaem/domain';
import { Database } from '../database/database.ts';
import { throwQueryError } from '../database/errors.ts';

const AUDIT_TIMEOUT_MS = 5 * MINUTE_MS;

// One statement sees one snapshot, so the audit can run while money moves.
const AUDIT_QUERY = `
  WITH account_totals AS (
    SELECT account, owner_id, sum(amount) AS total FROM ledger_entries GROUP BY account, owner_id
  ), comparisons (kind, subject_id, expected, actual) AS (
    SELECT 'transaction_sum', transaction_id::text, 0, sum(amount)
      FROM ledger_entries GROUP BY transaction_id
    UNION ALL
    SELECT 'wallet_balance', user_id::text, coalesce(total, 0), balance
      FROM wallets LEFT JOIN account_totals ON account = 'wallet' AND owner_id = user_id
    UNION ALL
    SELECT 'amount_due', user_id::text, coalesce(-total, 0), amount_due
      FROM wallets LEFT JOIN account_totals ON account = 'amount_due' AND owner_id = user_id
    UNION ALL
    SELECT 'running_balance', transaction_id::text,
        sum(amount) OVER (PARTITION BY owner_id ORDER BY sequence), balance_after
      FROM ledger_entries WHERE account = 'wallet'
    UNION ALL
    SELECT 'order_escrow', orders.id::text,
        CASE
          WHEN ended_at IS NOT NULL THEN 0
          WHEN payment_status = 'paid' THEN orders.total
          ELSE coalesce(received_amount, 0)
        END,
        coalesce(account_totals.total, 0)
      FROM orders
      LEFT JOIN bank_transfers ON order_id = orders.id
      LEFT JOIN account_totals ON account = 'order_escrow' AND owner_id = orders.id
    UNION ALL
    SELECT 'received_amount', bank_transfers.id::text,
        coalesce(sum(bank_deposits.amount), 0), received_amount
      FROM bank_transfers
      LEFT JOIN bank_deposits
        ON bank_transfer_id = bank_transfers.id AND bank_deposits.status = 'matched'
      GROUP BY bank_transfers.id
    UNION ALL
    SELECT 'unmatched_deposits', 'operator',
      (SELECT coalesce(sum(amount), 0) FROM bank_deposits WHERE status = 'unmatched'),
      (SELECT coalesce(sum(total), 0) FROM account_totals WHERE account = 'unmatched_deposits')
    UNION ALL
    SELECT 'loyalty_points', users.id::text, coalesce(sum(points), 0), loyalty_points
      FROM users LEFT JOIN loyalty_entries ON user_id = users.id GROUP BY users.id
  )
  SELECT kind, subject_id AS "subjectId", expected::float8, actual::float8
    FROM comparisons WHERE expected IS DISTINCT FROM actual LIMIT 1000`;

@Injectable()
export class LedgerAuditService {
  constructor(private readonly database: Database) {}

  async auditLedger(): Promise<LedgerAudit> {
    const query = { text: AUDIT_QUERY, query_timeout: AUDIT_TIMEOUT_MS };
    const { rows } = await this.database.pool
      .query<LedgerAudit['discrepancies'][number]>(query)
      .catch(throwQueryError);
    return { isConsistent: rows.length === 0, discrepancies: rows };
  }
}
