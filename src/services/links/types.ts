export interface LinkService {
  /** Opens `url` in the browser or the app that handles it. Rejects if none does. */
  openUrl(url: string): Promise<void>;
  /**
   * Listens for links that open this app. The link that launched it goes to
   * the first listener. Returns a function that removes the listener.
   */
  onIncomingUrl(listener: (url: string) => void): () => void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
