import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { serveOnFreePort } from '../../../test/support/serveOnFreePort';
import type { Push } from '../../ports/pushSender';
import { createGorushSender } from '../gorushSender';

const PUSH: Push = {
  token: 'device-token',
  platform: 'ios',
  title: "You're playing soon · Harbor Racket Club",
  body: 'Padel 1, Wed, Mar 3, 10:00 AM.',
  data: { kind: 'reminder', clubId: 'club-id', subjectId: 'booking-id' },
};

/** A loopback server with gorush's endpoint, which records request bodies. */
async function startGateway({ status = 200, logs = [] } = {}) {
  const requests = [];
  const app = express().post('/api/push', express.json(), (request, response) => {
    requests.push(request.body);
    response
      .status(status)
      .json({ success: 'ok', counts: request.body.notifications.length, logs });
  });
  const { url, close } = await serveOnFreePort(app);
  onTestFinished(close);
  return { url, requests };
}

test('an iOS push is an alert for the bundle id, with the link as an object in data.body', async () => {
  const { url, requests } = await startGateway();

  await createGorushSender(url).send([PUSH]);

  expect(requests[0].notifications).toEqual([
    {
      notif_id: '0',
      tokens: ['device-token'],
      platform: 1,
      topic: 'app.splitstep',
      push_type: 'alert',
      title: PUSH.title,
      message: PUSH.body,
      sound: 'default',
      data: { body: PUSH.data },
    },
  ]);
});

test('an Android push is a data message with no topic, with the link as JSON in data.body', async () => {
  const { url, requests } = await startGateway();

  await createGorushSender(url).send([{ ...PUSH, platform: 'android' }]);

  expect(requests[0].notifications).toEqual([
    {
      notif_id: '0',
      tokens: ['device-token'],
      platform: 2,
      priority: 'high',
      data: {
        title: PUSH.title,
        message: PUSH.body,
        channelId: 'club',
        body: JSON.stringify(PUSH.data),
      },
    },
  ]);
});

test('log entries are matched to pushes by notif_id', async () => {
  const { url } = await startGateway({
    logs: [
      { type: 'failed-push', notif_id: '3', error: 'Requested entity was not found.' },
      { type: 'failed-push', notif_id: '0', error: 'Unregistered' },
      { type: 'failed-push', notif_id: '2', error: 'ServiceUnavailable' },
    ],
  });

  const results = await createGorushSender(url).send([PUSH, PUSH, PUSH, PUSH]);

  expect(results).toEqual(['dead', 'sent', 'failed', 'dead']);
});

test('an error status rejects the batch', async () => {
  const { url } = await startGateway({ status: 503 });

  await expect(createGorushSender(url).send([PUSH])).rejects.toThrow('503');
});

test('gatewayUrl may end with a slash', async () => {
  const { url } = await startGateway();

  expect(await createGorushSender(`${url}/`).send([PUSH])).toEqual(['sent']);
});
