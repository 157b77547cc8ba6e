import type { FakeBackend } from '../../fake/backend';
import { serveCalls } from './network';

/** Routes the app's axios requests and WebSockets to `backend`. */
export function serveFakeBackend(backend: FakeBackend) {
  /** One `routeName: message` entry for each request that the backend rejected. */
  const errors: string[] = [];
  const handleCall = (call) =>
    backend.handleCall(call).catch((error) => {
      errors.push(`${call.name}: ${error.message}`);
      throw error;
    });
  serveCalls(handleCall, backend.clock.now);

  globalThis.WebSocket = class {
    constructor(readonly url: string) {
      setTimeout(() => this.onopen?.());
    }

    send(message: string) {
      backend.connectSocket({
        clubId: this.url.split('/').at(-2),
        token: JSON.parse(message).token,
        onEvent: (event) => this.onmessage?.({ data: JSON.stringify(event) }),
        onClose: (code) => this.onclose?.({ code }),
      });
    }

    close() {
      this.onmessage = null;
    }
  };

  return { errors };
}
