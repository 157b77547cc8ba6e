import { z } from 'zod';
import { MAX_LINE_QUANTITY, MAX_ORDER_LINES } from '../values';
import { checkout, payment } from './checkouts';
import { amount, id, instant, line, listOf, nothing, pageQuery } from './common';

const product = z.object({
  id,
  clubId: id,
  name: z.string(),
  category: z.string(),
  price: amount,
  imageUrl: z.string().nullable(),
  /** `stock` leaves out what unpaid checkouts hold. */
  variants: z.array(z.object({ sku: z.string(), label: z.string(), stock: z.int() })),
});

const cartLine = z.object({ sku: line(64).min(1), qty: z.int().min(1).max(MAX_LINE_QUANTITY) });

const order = z.object({
  id,
  clubId: id,
  /** `price` is for one. */
  lines: z.array(
    cartLine.extend({
      price: amount,
      name: z.string(),
      label: z.string(),
      imageUrl: product.shape.imageUrl,
    }),
  ),
  total: amount,
  status: z.enum(['pending', 'cancelled', 'paid', 'ready', 'collected', 'refunded']),
  paymentId: id.nullable(),
  pickupCode: z.string(),
  createdAt: instant,
});

export const shopEndpoints = {
  listProducts: { input: nothing, output: listOf(product) },
  createOrder: {
    input: z.object({ lines: z.array(cartLine).min(1).max(MAX_ORDER_LINES) }),
    output: z.object({ order, checkout }),
  },
  listOrders: { input: pageQuery, output: listOf(order) },
  getOrder: { input: nothing, output: order.extend({ payment: payment.nullable() }) },
};

export type Product = z.infer<typeof product>;
export type CartLine = z.infer<typeof cartLine>;
export type Order = z.infer<typeof order>;
