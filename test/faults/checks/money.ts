import { auditBooks } from '../../../server/services/audit/audit';
import type { Check, CheckContext } from './check';
import { diffRows } from './diffRows';

const CHECKOUT_KINDS = ['booking', 'move', 'enrollment', 'order', 'pack', 'topup'];
const PAYMENT_METHODS = ['card', 'credit', 'pack'];

export const getProcessorLedger = ({ backend, players }: CheckContext) =>
  backend.processor.books(players[0]!.clubId);

export const checkAudit: Check = async ({ backend }) =>
  (await auditBooks(backend.context())).map(({ problem, subject }) => `${problem}: ${subject}`);

export const checkCardCharges: Check = async (context) => {
  const payments = await context.backend.db
    .selectFrom('payments')
    .select('amount')
    .where('method', '=', 'card')
    .execute();
  const { charged } = getProcessorLedger(context);
  return diffRows(
    charged.map((amount) => ({ amount })),
    payments,
  );
};

export const checkCardRefunds: Check = async (context) => {
  const refunds = await context.backend.db
    .selectFrom('refunds')
    .select(['amount', 'status'])
    .where('destination', '=', 'card')
    .execute();
  const { refunded } = getProcessorLedger(context);
  return diffRows(
    refunded.map((amount) => ({ amount, status: 'succeeded' })),
    refunds,
  );
};

/** Guards against a run that passes because hardly anything happened. */
export const checkPaymentCoverage: Check = async ({ backend }) => {
  const sales = await backend.db
    .selectFrom('payments')
    .innerJoin('checkouts', 'checkouts.id', 'checkoutId')
    .select(['kind', 'method'])
    .where('status', '=', 'paid')
    .execute();
  const missingKinds = CHECKOUT_KINDS.filter((kind) => !sales.some((sale) => sale.kind === kind));
  const missingMethods = PAYMENT_METHODS.filter(
    (method) => !sales.some((sale) => sale.method === method),
  );
  return [
    ...missingKinds.map((kind) => `No ${kind} checkout was paid`),
    ...missingMethods.map((method) => `No checkout was paid by ${method}`),
  ];
};
