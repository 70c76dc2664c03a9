import type { Network } from '../../src/core/interfaces/network.interface';

/** A request to a blob that does not exist fails as a network error, without leaving the browser. */
const UNREACHABLE_URL = `blob:${location.origin}/offline`;

/** Makes axios (XMLHttpRequest) and Socket.IO (WebSocket) fail while `network` is offline. */
export function blockTrafficWhileOffline({ connectionType }: Network): void {
  const isOffline = (): boolean => connectionType.getValue() === 'offline';

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL): void {
      super.open(method, isOffline() ? UNREACHABLE_URL : url);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const closeIfOffline = (): void => {
        if (isOffline()) {
          this.close();
        }
      };
      this.addEventListener('close', connectionType.subscribe(closeIfOffline));
      closeIfOffline();
    }

    send(data: Parameters<WebSocket['send']>[0]): void {
      if (!isOffline()) {
        super.send(data);
      }
    }
  };
}
