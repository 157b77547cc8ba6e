import { WebSocket } from 'ws';
import { livePath } from '@splitstep/shared/api/routes';
import type { Availability, LiveEvent, SlotChange } from '@splitstep/shared/api/types';
import { applySlotChanges } from '@splitstep/shared/rules/grid';
import { getRetryDelayMs, type Credentials } from './apiClient';

interface LiveGridOptions extends Credentials {
  pickUrl: () => string | undefined;
  fetchAvailability: () => Promise<Availability>;
}

/** One day's grid, kept as the app keeps it: fetched once per connection, then only patched. */
export class LiveGrid {
  availability?: Availability;
  /** False from a disconnection until the refetch that follows it. */
  isLive = false;
  private socket?: WebSocket;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(private readonly options: LiveGridOptions) {}

  connect(): void {
    const { pickUrl, clubId, token } = this.options;
    const url = pickUrl();
    if (!url) return this.scheduleReconnect();

    const socket = new WebSocket(url + livePath(clubId));
    const bufferedChanges: SlotChange[] = [];
    this.socket = socket;
    // ws emits `close` after every error.
    socket.on('error', () => undefined);
    socket.on('close', () => this.scheduleReconnect());
    socket.on('open', () => socket.send(JSON.stringify({ token: token() })));
    socket.on('message', (data) => {
      const event: LiveEvent = JSON.parse(String(data));
      if (event.type === 'ready') this.refetch(socket, bufferedChanges).catch(console.error);
      if (event.type !== 'slots') return;
      if (this.isLive) this.availability = applySlotChanges(this.availability!, event.changes);
      else bufferedChanges.push(...event.changes);
    });
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.removeAllListeners('close').removeAllListeners('message').terminate();
    this.socket = undefined;
    this.isLive = false;
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.reconnectTimer = setTimeout(() => this.connect(), getRetryDelayMs());
  }

  /** The reply may predate `bufferedChanges`, which arrive while the request is in flight. */
  private async refetch(socket: WebSocket, bufferedChanges: SlotChange[]): Promise<void> {
    const availability = await this.options.fetchAvailability();
    if (this.socket !== socket) return;
    this.availability = applySlotChanges(availability, bufferedChanges);
    this.isLive = true;
  }
}
