import { announceCheckout, payCheckout, restoreReceipts } from '../services/settlement/pay';
import { releaseCheckout } from '../services/settlement/release';

export const checkoutHandlers = { announceCheckout, payCheckout, releaseCheckout, restoreReceipts };
