CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The ledger is append-only: operation=%, table=%', TG_OP, TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_transactions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
--> statement-breakpoint

-- A transaction's entries are inserted by one statement, so the check reads no other rows.
CREATE FUNCTION check_ledger_balance() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  unbalanced record;
BEGIN
  SELECT transaction_id, sum(amount) AS total INTO unbalanced
    FROM inserted_entries GROUP BY transaction_id HAVING sum(amount) <> 0;
  IF FOUND THEN
    RAISE EXCEPTION 'Unbalanced ledger transaction: id=%, sum=%',
      unbalanced.transaction_id, unbalanced.total;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER balanced AFTER INSERT ON ledger_entries REFERENCING NEW TABLE AS inserted_entries
  FOR EACH STATEMENT EXECUTE FUNCTION check_ledger_balance();
--> statement-breakpoint

-- The wallets_not_negative constraint refuses an entry that would overdraw either account.
CREATE FUNCTION apply_customer_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.account = 'wallet' THEN
    UPDATE wallets SET balance = balance + NEW.amount WHERE user_id = NEW.owner_id
      RETURNING balance INTO NEW.balance_after;
  ELSE
    UPDATE wallets SET amount_due = amount_due - NEW.amount WHERE user_id = NEW.owner_id;
  END IF;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'Wallet not found: user_id=%', NEW.owner_id;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER apply_to_wallet BEFORE INSERT ON ledger_entries
  FOR EACH ROW WHEN (NEW.account IN ('wallet', 'amount_due'))
  EXECUTE FUNCTION apply_customer_entry();
