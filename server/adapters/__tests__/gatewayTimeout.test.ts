import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { runJobs } from '../../jobs/queues';
import { addGatewayTimeout } from '../gatewayTimeout';

const backend = await backendForFile();
const TIMEOUT_MS = 1;

const neverReply = () => new Promise(() => undefined);

test.each(['announce', 'verify', 'refund', 'chargeSavedCard'])(
  '%s rejects when the processor never replies',
  async (method) => {
    const gateway = addGatewayTimeout({ [method]: neverReply }, TIMEOUT_MS);

    await expect(gateway[method]()).rejects.toThrow('did not reply within 1 ms');
  },
);

test('a refund that the processor applies without replying is retried and paid once', async () => {
  const club = await createClub(backend);
  const member = await club.addMember();
  const { id } = await member.book();
  await member.call('cancelBooking', { id });
  const refund = (request) => backend.processor.gateway.refund(request).then(neverReply);
  const gateway = addGatewayTimeout({ refund }, TIMEOUT_MS);

  await runJobs({ ...backend.context(), gateway }, 'cardRefund');
  await backend.catchUp();

  const { payments } = await member.call('getBooking', { id });
  expect(payments[0].refunds).toMatchObject([{ amount: 4000, status: 'succeeded' }]);
  expect(backend.processor.books(club.id).refunded).toEqual([4000]);
});
