export { WalletScreen as default } from '../../src/screens/wallet/WalletScreen';
