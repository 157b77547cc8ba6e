export { CartScreen as default } from '../src/screens/shop/CartScreen';
