import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import express from 'express';
import { z } from 'zod';
import { createProcessorRoutes } from '../../test/standIns/processorServer';
import { DEMO_LOGINS } from '../demo/players';
import { PICTURES_DIRECTORY } from '../demo/seed';
import type { DevSettings } from './settings';
import type { StandIns } from './standIns';

const FONTS_DIRECTORY = join(import.meta.dirname, '../../node_modules/@expo-google-fonts/inter');
const MAX_MESSAGES = 100;
const MINUTES_PER_YEAR = 525_600;

const clockRequest = z.object({ minutes: z.int().min(1).max(MINUTES_PER_YEAR) });
const cardRequest = z.object({ decline: z.boolean() });

/** Serves the dev page and its API, the demo's pictures, and the card processor's client API. */
export async function startPageServer(
  settings: DevSettings,
  { clock, processor, messages }: StandIns,
) {
  const getState = () => ({
    appUrl: settings.app.url,
    logins: DEMO_LOGINS,
    now: clock.now(),
    offsetMinutes: clock.getOffsetMinutes(),
    hasPendingDecline: processor.hasPendingDecline(),
    messages: messages.slice(-MAX_MESSAGES).reverse(),
  });

  const app = express();
  app.use('/processor', createProcessorRoutes(processor));
  app.use('/pictures', express.static(PICTURES_DIRECTORY));
  app.use('/fonts', express.static(FONTS_DIRECTORY));
  app.use(express.static(join(import.meta.dirname, '../page')), express.json());
  app.get('/state', (_request, response) => response.json(getState()));
  app.post('/clock', (request, response) => {
    const { data, error } = clockRequest.safeParse(request.body);
    if (error) return response.status(400).json({ error: z.prettifyError(error) });
    clock.advanceMinutes(data.minutes);
    return response.json(getState());
  });
  app.post('/card', (request, response) => {
    const { data, error } = cardRequest.safeParse(request.body);
    if (error) return response.status(400).json({ error: z.prettifyError(error) });
    processor.reset();
    if (data.decline) processor.declineNext();
    return response.json(getState());
  });

  const server = app.listen(settings.page.port, settings.host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}
