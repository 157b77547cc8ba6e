export { ActivityScreen as default } from '../../src/screens/wallet/ActivityScreen';
