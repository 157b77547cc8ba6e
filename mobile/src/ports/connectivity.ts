export interface Connectivity {
  /** Reports the present state, then each change. Returns a function that stops listening. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
