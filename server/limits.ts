/** What one server process puts up with. Sign-in has tighter limits, shared by all processes. */
export const limits = {
  bodyBytes: 16 * 1024,
  bodyDepth: 8,
  /** To receive a whole request, and for any one query. */
  waitSeconds: 30,

  rateWindowSeconds: 10,
  callsPerPlayer: 2000,
  /** Counts only what needs no token, so that members on one Wi-Fi never crowd each other out. */
  callsPerNetwork: 10_000,

  socketsPerPlayer: 10,
  socketMessageBytes: 2048,
  socketHelloSeconds: 10,
  /** A reader this far behind is dropped, and refetches when it is back. */
  socketBacklogBytes: 1_000_000,
} as const;
