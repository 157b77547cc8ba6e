import express, { type RequestHandler } from 'express';
import type { NoticeLink } from '@splitstep/shared/api/noticeLink';
import type { Mail } from '../../../server/ports/mailer';
import type { PaymentGateway } from '../../../server/ports/paymentGateway';
import { startSmtpCatcher } from '../../standIns/smtpCatcher';
import { serveOnFreePort } from '../../support/serveOnFreePort';
import type { FaultPoints } from './faultPoint';

/** An iOS notification in a gorush request. */
interface GatewayPush {
  tokens: string[];
  data: { body: NoticeLink };
}

/** Serves the card processor, push gateway and SMTP stand-ins, each behind its fault point. */
export async function startExternalServices(gateway: PaymentGateway, faultPoints: FaultPoints) {
  const deliveredMails: Mail[] = [];
  const deliveredPushes: GatewayPush[] = [];

  const createHandler =
    <Body>(target: keyof FaultPoints, handle: (body: Body) => unknown): RequestHandler =>
    (request, response) =>
      faultPoints[target]
        .runCall(() => handle(request.body))
        .then(
          (result) => response.json(result ?? null),
          () => response.sendStatus(503),
        );

  function deliverPushes({ notifications }: { notifications: GatewayPush[] }) {
    deliveredPushes.push(...notifications);
    return { logs: [] };
  }

  const http = await serveOnFreePort(
    express()
      .use(express.json({ strict: false }))
      .post('/processor/announce', createHandler('processor', gateway.announce))
      .post('/processor/verify', createHandler('processor', gateway.verify))
      .post('/processor/chargeSavedCard', createHandler('processor', gateway.chargeSavedCard))
      .post('/processor/refund', createHandler('refund', gateway.refund))
      .post('/api/push', createHandler('push', deliverPushes)),
  );
  const smtp = await startSmtpCatcher((mail) =>
    faultPoints.smtp.runCall(() => deliveredMails.push(mail)),
  );

  return {
    url: http.url,
    smtpUrl: smtp.url,
    deliveredMails,
    deliveredPushes,
    close: () => Promise.all([http.close(), smtp.close()]),
  };
}
