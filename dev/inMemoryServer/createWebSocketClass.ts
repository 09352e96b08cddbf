import type { InMemoryServer } from './InMemoryServer';

/** The part of WebSocket that the app uses, connected to `server`. */
export function createWebSocketClass(server: InMemoryServer) {
  return class InMemoryWebSocket {
    onopen?: () => void;
    onmessage?: (event: { data: string }) => void;
    onclose?: () => void;
    private unsubscribe?: () => void;
    private isClosed = false;

    constructor() {
      queueMicrotask(() => (server.isOffline ? this.close() : this.onopen?.()));
    }

    send(message: string): void {
      const { accessToken } = JSON.parse(message);
      const announce = () => {
        if (server.isOffline || !server.database.findSignIn(accessToken)) {
          this.close();
        } else {
          this.onmessage?.({ data: JSON.stringify({ ready: true }) });
        }
      };
      if (!this.isClosed) {
        this.unsubscribe = server.onChange(announce);
        announce();
      }
    }

    close(): void {
      this.isClosed = true;
      this.unsubscribe?.();
      this.onclose?.();
    }
  };
}
