import { createTopUp } from '../services/wallet/topUps';
import { getWallet } from '../services/wallet/wallet';

export const walletHandlers = {
  getWallet,
  createTopUp,
};
