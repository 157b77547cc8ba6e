import { WebSocket } from 'ws';
import { livePath } from '@splitstep/shared/api/routes';
import { liveEvent } from '@splitstep/shared/api/schemas/live';
import type { LiveEvent } from '@splitstep/shared/api/types';

/** Resolves once the socket is ready or has been turned away. `closed` gives the close code. */
export async function watchClub(baseUrl: string, clubId: string, token: string) {
  const socket = new WebSocket(baseUrl + livePath(clubId));
  const events: LiveEvent[] = [];
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  const ready = new Promise<void>((resolve, reject) => {
    socket.on('error', reject).once('open', () => socket.send(JSON.stringify({ token })));
    socket.on('message', (data: Buffer) => {
      const event = liveEvent.parse(JSON.parse(data.toString()));
      if (event.type === 'ready') resolve();
      else if (event.type !== 'beat') events.push(event);
    });
  });
  await Promise.race([ready, closed]);
  return { socket, events, closed };
}
