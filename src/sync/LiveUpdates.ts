import type { Schemas } from '../api/types';
import { RetryTimer } from './RetryTimer';

interface LiveUpdatesOptions {
  serverUrl: string;
  getAccessToken(): string | undefined;
  requestSync(): Promise<boolean>;
}

/** The WebSocket on which the server announces changes. Each starts a sync. */
export class LiveUpdates {
  private readonly retryTimer = new RetryTimer();
  private socket: WebSocket | undefined;
  private isEnabled = false;

  constructor(private readonly options: LiveUpdatesOptions) {}

  /** Replaces the socket, which may have died unnoticed with its network. */
  connect(): void {
    this.disconnect();
    this.isEnabled = true;
    void this.syncAndOpen();
  }

  disconnect(): void {
    const { socket } = this;
    this.isEnabled = false;
    this.socket = undefined;
    this.retryTimer.reset();
    socket?.close();
  }

  /** The sync refreshes an expired token, and finds out if the server is up. */
  private async syncAndOpen(): Promise<void> {
    const isServerReachable = await this.options.requestSync();
    if (!this.isEnabled || this.socket) {
      return;
    }
    if (isServerReachable) {
      this.openSocket();
    } else {
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    this.retryTimer.schedule(() => this.syncAndOpen());
  }

  private openSocket(): void {
    const { serverUrl, getAccessToken, requestSync } = this.options;
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    this.socket = socket;

    socket.onopen = () => {
      const authentication: Schemas['LiveAuthentication'] = {
        accessToken: getAccessToken() ?? '',
      };
      socket.send(JSON.stringify(authentication));
    };
    socket.onmessage = () => {
      if (this.socket === socket) {
        this.retryTimer.reset();
        void requestSync();
      }
    };
    socket.onclose = () => {
      if (this.socket === socket) {
        this.socket = undefined;
        this.scheduleReconnect();
      }
    };
  }
}
