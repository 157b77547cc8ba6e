import { setTimeout as delay } from 'node:timers/promises';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { connectionOptions } from '../database/connection';
import { SIGNAL_CHANNEL, type SignalPayload } from '../services/core/signals';
import type { Hub } from './hub';

const RECONNECT_MS = 500;
// A connection that died without a word is found out by asking it something.
const PROBE_MS = 10_000;

/** Feeds every commit's signals to the hub. Resolves, once listening, to a function that stops. */
export async function listenForSignals(
  databaseUrl: string,
  hub: Hub,
  log: Logger,
): Promise<() => Promise<void>> {
  let client: Client;
  let stopped = false;

  async function listen(): Promise<void> {
    const next = new Client({
      ...connectionOptions(databaseUrl),
      application_name: 'splitstep-listener',
      query_timeout: PROBE_MS,
    });
    client = next;
    next.on('error', (err) => log.warn({ err }, 'live listener dropped'));
    next.on('notification', ({ payload }) => {
      if (payload) hub.deliver((JSON.parse(payload) as SignalPayload).signals);
    });
    try {
      await next.connect();
      await next.query(`listen ${SIGNAL_CHANNEL}`);
    } catch (error) {
      await next.end();
      throw error;
    }
    const probe = setInterval(() => void next.query('select 1').catch(() => next.end()), PROBE_MS);
    next.once('end', () => {
      clearInterval(probe);
      hub.suspend();
      void reconnect();
    });
    hub.resume();
  }

  async function reconnect(): Promise<void> {
    await delay(RECONNECT_MS, undefined, { ref: false });
    if (!stopped) await listen().catch(() => void reconnect());
  }

  await listen();
  return () => {
    stopped = true;
    return client.end();
  };
}
