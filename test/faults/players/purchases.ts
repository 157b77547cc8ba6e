import { completeCheckout } from './payment';
import type { Player } from './player';

export async function orderProduct(player: Player): Promise<void> {
  const { expected, random, callApi } = player;
  const { items } = await callApi('listProducts');
  const variants = items.flatMap((product) => product.variants);
  const { sku } = random.pickItem(variants.filter(({ stock }) => stock > 0));
  const lines = [{ sku, qty: 1 + random.nextInteger(2) }];
  const { order, checkout } = await callApi('createOrder', { lines });
  expected.orders.set(order.id, { ...order, status: 'cancelled' });
  if (await completeCheckout(player, checkout)) {
    expected.orders.set(order.id, { ...order, status: 'paid' });
  }
}

export async function buyPack(player: Player): Promise<void> {
  const { items } = await player.callApi('listPackProducts');
  const { id, sessions } = player.random.pickItem(items);
  const { checkout } = await player.callApi('buyPack', { packProductId: id });
  if (await completeCheckout(player, checkout)) player.expected.packSessions += sessions;
}

export async function topUpCredit(player: Player): Promise<void> {
  const amount = 5000 + player.random.nextInteger(20_000);
  const { checkout } = await player.callApi('createTopUp', { amount });
  if (await completeCheckout(player, checkout)) player.expected.credit += amount;
}
