import AsyncStorage from '@react-native-async-storage/async-storage';
import { refuse } from '@splitstep/shared/api/errors';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { queryClient } from '../../mobile/src/api/queryClient';
import { PaySheet } from '../../mobile/src/features/pay/PaySheet';
import { plainBill } from '../../mobile/src/features/pay/plainBill';
import { elapse, preparePhone } from './support/phone';
import { accountOf, scriptServer } from './support/scriptedServer';

jest.useFakeTimers();

const bill = {
  ...plainBill('booking', 4000),
  packType: 'court',
  playAt: '2027-03-03T15:00:00.000Z',
};
const checkout = {
  ...bill,
  id: 'first',
  clubId: 'harbor',
  status: 'open',
  expiresAt: '2027-03-01T14:05:00.000Z',
};
const declined = { status: 'declined', reason: 'Insufficient funds' };

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await elapse();
}

async function openSheet({
  wallet = {},
  hasCard = true,
  receipts = [],
  answers = {},
  ...props
} = {}) {
  const server = scriptServer({
    getWallet: () => ({ credit: 0, packs: [], subscriptions: [], ...wallet }),
    announceCheckout: ({ request }) => ({ productId: request.id }),
    payCheckout: () => ({}),
    releaseCheckout: () => ({ checkout: { ...checkout, status: 'released' } }),
    restoreReceipts: () => ({ items: [] }),
    ...answers,
  });
  const billing = {
    purchase: jest.fn(async () => {
      receipts.push('receipt');
      return { status: 'approved', receipt: 'receipt' };
    }),
    restore: async () => receipts,
  };
  const phone = await preparePhone(accountOf('ana'), hasCard ? { billing } : {});
  const reserve = jest.fn(async () => checkout);
  const onPaid = jest.fn();
  const sheet = (changed = {}) => (
    <PaySheet
      title="Padel 1"
      bill={bill}
      reserve={reserve}
      onPaid={onPaid}
      onClose={() => {}}
      {...props}
      {...changed}
    />
  );
  render(sheet(), { wrapper: phone.wrapper });
  await screen.findByText('Club credit');

  async function change(changed: object) {
    screen.rerender(sheet(changed));
    await elapse();
  }

  /** Simulates a killed process: the unmount's requests and storage writes have no effect. */
  async function restartApp() {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    screen.unmount();
    await elapse();
    queryClient.clear();
    await AsyncStorage.multiSet(storedEntries);
    const serverAfterRestart = scriptServer(server.answers);
    render(sheet({ open: false }), { wrapper: phone.wrapper });
    await elapse();
    await elapse();
    return serverAfterRestart;
  }
  const sent = (name) => server.callsTo(name).map(({ request }) => request);
  return { server, phone, billing, reserve, onPaid, change, sent, restartApp };
}

test('a pack is preselected, and the button says what it costs', async () => {
  const pack = {
    id: 'pack',
    name: 'Court 10-pack',
    appliesTo: 'court',
    remaining: 7,
    sessions: 10,
    price: 30_000,
    expiresAt: '2027-06-30',
  };
  const { sent, onPaid } = await openSheet({ wallet: { credit: 5000, packs: [pack] } });
  await press('Confirm · 1 session');
  expect(sent('payCheckout')).toMatchObject([{ method: 'pack', packId: 'pack' }]);
  expect(onPaid).toHaveBeenCalledWith(checkout);
});

test('a double tap reserves and pays once', async () => {
  const { reserve, sent, onPaid } = await openSheet();
  const confirm = screen.getByRole('button', { name: 'Confirm · $40.00' });
  await act(async () => [confirm, confirm].forEach((button) => fireEvent.press(button)));
  await elapse();
  expect(
    [reserve.mock.calls, sent('payCheckout'), onPaid.mock.calls].map(({ length }) => length),
  ).toEqual([1, 1, 1]);
});

test('a declined card shows why and keeps the hold for another way of paying', async () => {
  const { billing, reserve, sent } = await openSheet({ wallet: { credit: 5000 } });
  billing.purchase.mockResolvedValueOnce(declined);
  await press(/^Card/, 'radio');
  await press('Confirm · $40.00');
  expect(screen.getByText('Card declined: Insufficient funds')).toBeTruthy();
  expect(screen.getByText('Held for you · 5:00 left')).toBeTruthy();

  await press(/^Club credit/, 'radio');
  await press('Confirm · $40.00');
  expect(reserve).toHaveBeenCalledTimes(1);
  expect(sent('payCheckout')).toMatchObject([{ id: 'first', method: 'credit' }]);
  expect(sent('releaseCheckout')).toEqual([]);
});

test.each([
  ['closing the sheet', { open: false }],
  ['changing what is bought', { item: 'another slot' }],
])('%s releases the hold', async (_, changed) => {
  const { billing, change, sent } = await openSheet();
  billing.purchase.mockResolvedValueOnce(declined);
  await press('Confirm · $40.00');
  await change(changed);
  expect(sent('releaseCheckout')).toMatchObject([{ id: 'first' }]);
});

test('a price other than the one shown is not paid until it is confirmed', async () => {
  const { billing, reserve, onPaid } = await openSheet();
  reserve.mockResolvedValue({ ...checkout, amount: 5000 });
  await press('Confirm · $40.00');
  expect(screen.getByText('The price is now $50.00')).toBeTruthy();
  expect(billing.purchase).not.toHaveBeenCalled();

  await press('Confirm · $50.00');
  expect(reserve).toHaveBeenCalledTimes(1);
  expect(onPaid).toHaveBeenCalledTimes(1);
});

test('a 500 after the charge, then Retry, charges once', async () => {
  const { server, billing, onPaid } = await openSheet({
    answers: { payCheckout: () => refuse('server_error') },
  });
  await press('Confirm · $40.00');
  server.answers.payCheckout = () => ({});
  await press('Retry');

  const [first, second] = server.callsTo('payCheckout');
  expect(second).toEqual(first);
  expect(billing.purchase).toHaveBeenCalledTimes(1);
  expect(onPaid).toHaveBeenCalledTimes(1);
});

test('closing after an unconfirmed charge restores the receipt before any release', async () => {
  const { server, change, sent } = await openSheet({
    answers: { payCheckout: () => refuse('server_error') },
  });
  let releasesBeforeRestore;
  server.answers.restoreReceipts = () => {
    releasesBeforeRestore = sent('releaseCheckout');
    return { items: [{ amount: 4000, currency: 'USD', refunds: [] }] };
  };
  await press('Confirm · $40.00');

  await change({ open: false });

  expect(releasesBeforeRestore).toEqual([]);
  expect(screen.getByText(/payment of \$40.00 went through/)).toBeTruthy();
});

test('a receipt left by a killed app is handed in at start-up, and its refund is told', async () => {
  const payment = { amount: 4000, currency: 'USD', refunds: [{ reason: 'unfulfilled' }] };
  const { sent } = await openSheet({
    receipts: ['stray'],
    answers: { restoreReceipts: () => ({ items: [payment] }) },
  });
  await screen.findByText(/\$40.00 is going back to your card/);
  expect(sent('restoreReceipts')).toEqual([{ receipts: ['stray'] }]);
});

test('a payment that could not be honoured is explained', async () => {
  const { onPaid } = await openSheet({
    answers: { payCheckout: () => refuse('payment_refunded') },
  });
  await press('Confirm · $40.00');
  expect(screen.getByText(/your card is being refunded in full/)).toBeTruthy();
  expect(onPaid).not.toHaveBeenCalled();
});

test('confirming after the hold has lapsed reserves again', async () => {
  const { server, billing, reserve, sent } = await openSheet();
  reserve.mockResolvedValueOnce({ ...checkout, id: 'lapsed' });
  billing.purchase.mockResolvedValueOnce(declined);
  await press('Confirm · $40.00');

  server.answers.announceCheckout = ({ request }) =>
    request.id === 'lapsed' ? refuse('hold_expired') : { productId: request.id };
  await press('Confirm · $40.00');

  expect(sent('payCheckout')).toMatchObject([{ id: 'first' }]);
});

test('selecting another method removes the Retry action of the failed attempt', async () => {
  await openSheet({
    wallet: { credit: 5000 },
    answers: { announceCheckout: () => refuse('server_error') },
  });
  await press(/^Card/, 'radio');
  await press('Confirm · $40.00');
  expect(screen.getByText('Retry')).toBeOnTheScreen();

  await press(/^Club credit/, 'radio');

  expect(screen.queryByText('Retry')).toBeNull();
});

test('a rate-limited receipt blocks a second payment by another method', async () => {
  await openSheet({
    wallet: { credit: 5000 },
    answers: { payCheckout: () => refuse('rate_limited') },
  });
  await press(/^Card/, 'radio');

  await press('Confirm · $40.00');

  expect(screen.getByRole('radio', { name: /^Club credit/ })).toBeDisabled();
});

test('a charge whose purchase call rejected is restored after a payment by credit', async () => {
  const receipts = [];
  const { billing, change, sent } = await openSheet({ wallet: { credit: 5000 }, receipts });
  billing.purchase.mockImplementationOnce(async () => {
    receipts.push('receipt');
    throw new Error('Connection reset');
  });
  await press(/^Card/, 'radio');
  await press('Confirm · $40.00');
  await press(/^Club credit/, 'radio');
  await press('Confirm · $40.00');

  await change({ open: false });

  expect(sent('restoreReceipts')).toEqual([{ receipts: ['receipt'] }]);
});

describe('an unpaid hold', () => {
  async function openSheetWithHold(options = {}) {
    const fixture = await openSheet(options);
    fixture.reserve.mockResolvedValue({ ...checkout, amount: 4500 });
    await press('Confirm · $40.00');
    return fixture;
  }

  test('is released at the next start after the app is killed', async () => {
    const { restartApp } = await openSheetWithHold({ hasCard: false, wallet: { credit: 5000 } });

    const server = await restartApp();

    expect(server.callsTo('releaseCheckout')).toMatchObject([
      { request: { clubId: 'harbor', id: 'first' } },
    ]);
  });

  test('is not released at the next start until the receipts are restored', async () => {
    const receipts = [];
    const { server, restartApp } = await openSheetWithHold({ receipts });
    receipts.push('receipt');
    let resolveRestore;
    server.answers.restoreReceipts = () => new Promise((resolve) => (resolveRestore = resolve));

    const serverAfterRestart = await restartApp();
    expect(serverAfterRestart.callsTo('releaseCheckout')).toHaveLength(0);

    resolveRestore({ items: [] });
    await elapse();
    expect(serverAfterRestart.callsTo('releaseCheckout')).toHaveLength(1);
  });

  test('is released on reconnection if its sheet was closed offline', async () => {
    const { server, phone, change } = await openSheetWithHold();
    const releaseCheckout = jest.spyOn(server.answers, 'releaseCheckout');
    server.isDown = true;
    await change({ open: false });

    server.isDown = false;
    act(() => phone.connectivity.set(true));
    await elapse(1000);

    expect(releaseCheckout).toHaveBeenCalledTimes(1);
  });

  test('is kept by a refresh while its sheet is open', async () => {
    const { sent } = await openSheetWithHold();

    await act(() => queryClient.refetchQueries());

    expect(sent('releaseCheckout')).toEqual([]);
  });
});

test('with no billing and too little credit, the player is sent to the desk', async () => {
  await openSheet({ hasCard: false, wallet: { credit: 1500 } });
  expect(screen.queryByText('Card')).toBeNull();
  expect(screen.getByText('Credit is sold at the desk')).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Contact/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Confirm · $40.00' })).toBeDisabled();
});

test('paying is disabled offline', async () => {
  const { server, phone } = await openSheet();
  server.isDown = true;
  act(() => phone.connectivity.set(false));
  expect(screen.getByRole('button', { name: 'Confirm · $40.00' })).toBeDisabled();
});
