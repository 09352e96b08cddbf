export interface LinkService {
  /** Opens `url` in the browser or the app that handles it. Rejects if none does. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
