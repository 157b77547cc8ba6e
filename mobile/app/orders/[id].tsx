export { OrderScreen as default } from '../../src/screens/shop/OrderScreen';
