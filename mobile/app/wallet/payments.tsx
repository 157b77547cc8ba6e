export { PaymentsScreen as default } from '../../src/screens/wallet/PaymentsScreen';
