export { ShopScreen as default } from '../../src/screens/shop/ShopScreen';
