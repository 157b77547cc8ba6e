import { toInstant, type Instant } from '@splitstep/shared/utils/instant';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from './deviceStorage';

interface ServerClock {
  /** How far the server's clock is ahead of the phone's. */
  offsetMs: number;
  lastHeardAt: Instant | null;
}

/** Following a smaller difference, which is only latency, would make countdowns stutter. */
const TOLERANCE_MS = 1500;

export const useServerClock = create<ServerClock>()(
  persist((): ServerClock => ({ offsetMs: 0, lastHeardAt: null }), storedAs('clock')),
);

export const serverNow = (): Instant => toInstant(Date.now() + useServerClock.getState().offsetMs);

export function syncClock(serverTime: Instant) {
  const measured = Date.parse(serverTime) - Date.now();
  useServerClock.setState(({ offsetMs }) => ({
    offsetMs: Math.abs(measured - offsetMs) > TOLERANCE_MS ? measured : offsetMs,
    lastHeardAt: serverTime,
  }));
}
