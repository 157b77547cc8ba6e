import { listPackUses } from '../services/packs/packs';
import { buyPack, listPackProducts } from '../services/packs/sale';
import { updateSubscription } from '../services/plans/autoRenew';
import { previewPlanEnd } from '../services/plans/planEnd';
import { renewSubscription } from '../services/plans/renewal';
import { listPlans, subscribe } from '../services/plans/sale';
import { listCreditEntries, listPayments } from '../services/wallet/ledgers';
import { createTopUp } from '../services/wallet/topUps';
import { getWallet } from '../services/wallet/wallet';

export const walletHandlers = {
  getWallet,
  listCreditEntries,
  listPayments,
  createTopUp,
  listPackProducts,
  buyPack,
  listPackUses,
  listPlans,
  subscribe,
  previewPlanEnd,
  updateSubscription,
  renewSubscription,
};
