import type {
  BankTransfer,
  CustomerCoupon,
  Order,
  PlaceOrderInput,
  TopUpInput,
} from '@wantaem/domain';
import { createCustomerStore } from './createCustomerStore';

interface AttemptTypes {
  order: { body: PlaceOrderInput; result: Order };
  topUp: { body: TopUpInput; result: BankTransfer };
  redemption: { body: Record<string, never>; result: CustomerCoupon };
}

export type AttemptKind = keyof AttemptTypes;
export type AttemptBody<Kind extends AttemptKind> = AttemptTypes[Kind]['body'];
export type AttemptResult<Kind extends AttemptKind> = AttemptTypes[Kind]['result'];

/** A request that moves money, from just before it is sent until its outcome is known. */
export interface Attempt<Kind extends AttemptKind = AttemptKind> {
  kind: Kind;
  body: AttemptBody<Kind>;
  idempotencyKey: string;
}

interface AttemptState {
  attempt: Attempt | null;
  /** Not persisted, so an attempt that is `idle` was interrupted by a restart. */
  phase: 'idle' | 'sending' | 'resolving';
  /** An interrupted attempt that had no effect, until the customer has seen that. */
  voidedKind: AttemptKind | null;
  /** Updates the state synchronously and resolves once it is persisted. */
  beginAttempt: (attempt: Attempt) => Promise<void>;
  endAttempt: () => void;
}

export const useAttemptStore = createCustomerStore<AttemptState>(
  (set) => ({
    attempt: null,
    phase: 'idle',
    voidedKind: null,
    beginAttempt: async (attempt) => {
      await set({ attempt, phase: 'sending', voidedKind: null });
    },
    endAttempt: () => {
      // If this write fails, the next start resolves the key again, which is harmless.
      void Promise.allSettled([set({ attempt: null, phase: 'idle' })]);
    },
  }),
  { name: 'attempt', version: 1, partialize: ({ attempt }) => ({ attempt }) },
);
