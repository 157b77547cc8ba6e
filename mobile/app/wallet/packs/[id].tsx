export { PackScreen as default } from '../../../src/screens/wallet/PackScreen';
