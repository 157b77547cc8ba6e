import type { ErrorCode } from '../api/errors';
import type { Checkout, Club, Pack, PaymentMethod, Wallet } from '../api/types';
import { dateAt } from '../utils/clubTime';

/** What is to be paid: a checkout, or what the app expects one to be before it reserves. */
export type Bill = Pick<Checkout, 'kind' | 'amount' | 'packType' | 'playAt' | 'included'>;

type Seller = Pick<Club, 'timezone' | 'acceptsCard'>;

export interface PaymentOption {
  method: PaymentMethod;
  pack?: Pack;
  /** False for credit that falls short, which is still listed with its balance. */
  usable: boolean;
}

/** Rounded down, so that a pack's sessions are never worth more than the pack. */
export const sessionValue = (pack: Pick<Pack, 'price' | 'sessions'>): number =>
  Math.floor(pack.price / pack.sessions);

export function packCovers(
  pack: Pick<Pack, 'appliesTo' | 'remaining' | 'expiresAt'>,
  bill: Pick<Bill, 'packType' | 'playAt'>,
  zone: string,
): boolean {
  return (
    pack.appliesTo === bill.packType &&
    pack.remaining > 0 &&
    bill.playAt !== null &&
    dateAt(bill.playAt, zone) <= pack.expiresAt
  );
}

/** How a bill of 0 is recorded, whatever method was asked for: it takes nothing from anyone. */
export const freeMethod = (bill: Bill): PaymentMethod => (bill.included ? 'membership' : 'credit');

/** Why a method can never pay this bill, whatever the wallet holds. */
export function methodRefusal(method: PaymentMethod, bill: Bill, club: Seller): ErrorCode | null {
  switch (method) {
    case 'card':
      return club.acceptsCard ? null : 'card_not_accepted';
    case 'credit':
      return bill.kind === 'topup' ? 'method_not_allowed' : null;
    case 'pack':
      return bill.packType ? null : 'method_not_allowed';
    case 'membership':
      return bill.included ? null : 'not_included';
  }
}

/** The ways to pay, in the order that they are listed. */
export function paymentOptions(bill: Bill, wallet: Wallet, club: Seller): PaymentOption[] {
  if (bill.amount === 0) return [{ method: freeMethod(bill), usable: true }];
  const packs = wallet.packs
    .filter((pack) => packCovers(pack, bill, club.timezone))
    .sort((a, b) => a.expiresAt.localeCompare(b.expiresAt));
  const options: PaymentOption[] = [
    ...packs.map((pack) => ({ method: 'pack' as const, pack, usable: true })),
    { method: 'credit', usable: wallet.credit >= bill.amount },
    { method: 'card', usable: true },
  ];
  return options.filter((option) => !methodRefusal(option.method, bill, club));
}

/** The first usable option, passing over a pack whose session is worth more than the bill. */
export const preselect = (options: PaymentOption[], bill: Bill): PaymentOption | undefined =>
  options.find(({ usable, pack }) => usable && (!pack || sessionValue(pack) <= bill.amount)) ??
  options.find(({ usable }) => usable);
