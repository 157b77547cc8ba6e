import type { Checkout } from '@splitstep/shared/api/types';
import { markHoldAbandoned, removeHold, type Hold } from '../stores/holds';
import { api } from './client';
import { isRefusal } from './failure';

let lastRelease: Promise<unknown> = Promise.resolve();

async function sendRelease(hold: Hold): Promise<Checkout | undefined> {
  try {
    const { checkout } = await api('releaseCheckout', { clubId: hold.clubId, id: hold.id });
    removeHold(hold);
    return checkout;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    removeHold(hold);
    return undefined;
  }
}

/** Resolves to undefined on a refusal. Rejects on an outage, and `hold` stays stored for a retry. */
export function releaseHold(hold: Hold): Promise<Checkout | undefined> {
  markHoldAbandoned(hold);
  const release = sendRelease(hold);
  lastRelease = Promise.allSettled([release]);
  return release;
}

/** Await this before reserving, or the reservation can conflict with the player's previous hold. */
export const waitForRelease = () => lastRelease;
