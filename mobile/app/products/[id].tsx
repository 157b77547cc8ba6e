export { ProductScreen as default } from '../../src/screens/shop/ProductScreen';
