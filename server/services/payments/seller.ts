import type { Payment } from '@splitstep/shared/api/types';
import type { PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';
import type { StoredCheckout } from './checkouts';

/** What an area does when its checkout ends. Both run as the buyer, under the subject's lock. */
export interface Seller {
  /** Grants what was paid for. A refusal undoes it all, and a card is then refunded. */
  fulfil(tx: Tx<PlayerContext>, checkout: StoredCheckout, payment: Payment): Promise<void>;
  /** Frees what was reserved, when the player gives up or the time runs out. */
  release?(tx: Tx<PlayerContext>, checkout: StoredCheckout): Promise<void>;
}
