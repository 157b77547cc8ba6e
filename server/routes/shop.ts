import { getOrder, listOrders } from '../services/shop/orders';
import { listProducts } from '../services/shop/products';
import { createOrder } from '../services/shop/sale';

export const shopHandlers = { listProducts, createOrder, listOrders, getOrder };
