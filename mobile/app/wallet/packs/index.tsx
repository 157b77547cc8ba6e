export { PacksOnSaleScreen as default } from '../../../src/screens/wallet/PacksOnSaleScreen';
