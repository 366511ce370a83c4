import {SECOND_MS, announcementSchema} from '@doctor-companion/domain';

const LONGEST_WAIT_MS = 30 * SECOND_MS;

interface Listener {
  accessToken(): string;
  onRevision(revision: number): void;
  /** A feed that was speaking has closed. */
  onLost(): void;
}

/** Keeps a WebSocket to the server open, until the returned function is called. */
export function followLiveFeed(apiUrl: string, listener: Listener): () => void {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connect() {
    let heard = false;
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(listener.accessToken());
    socket.onmessage = ({data}) => {
      heard = true;
      failures = 0;
      listener.onRevision(announcementSchema.parse(JSON.parse(data)).revision);
    };
    socket.onclose = () => {
      // The random part keeps a hospital's phones from all coming back at once.
      const waitMs = Math.min(SECOND_MS * 2 ** failures++, LONGEST_WAIT_MS);
      retry = setTimeout(connect, waitMs * (0.5 + Math.random() / 2));
      if (heard) {
        listener.onLost();
      }
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    socket.onclose = null;
    socket.close();
  };
}
