export { OrdersScreen as default } from '../../src/screens/shop/OrdersScreen';
