export interface PushMessage {
  data: Record<string, unknown>;
  /** True when the player tapped it, false when it arrived with the app open. */
  opened: boolean;
}

export interface PushService {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Null while notifications are not allowed. */
  getDeviceToken(): Promise<string | null>;
  /** Also delivers the tap that launched the app, once. Returns an unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
