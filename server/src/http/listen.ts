import {isIPv6, type AddressInfo} from 'node:net';
import type {Api} from './api';

const IDLE_SWEEP_MS = 50;

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

const REASONS: Record<string, string> = {
  EADDRINUSE: 'the port is taken. Set PORT to another, or 0 for any free one',
  EACCES: 'this user may not use that port. Set PORT to one above 1023',
  EADDRNOTAVAIL: 'HOST is not an address of this machine',
};

/** Starts listening, and gives the address. */
export async function listen(api: Api, host: string, port: number) {
  const name = isIPv6(host) ? `[${host}]` : host;
  await api.listen({host, port}).catch((error: NodeJS.ErrnoException) => {
    const reason = REASONS[error.code ?? ''] ?? error.message;
    throw new Error(`Cannot listen on ${name}:${port}: ${reason}.`);
  });
  return `http://${name}:${(api.server.address() as AddressInfo).port}`;
}

/** Takes no more requests, and gives those in flight `graceMs` to finish. */
export async function drain(api: Api, graceMs: number) {
  // A kept-alive connection would hold the server open after its last reply.
  const deadline = Date.now() + graceMs;
  const sweep = setInterval(() => {
    api.server.closeIdleConnections();
    if (Date.now() >= deadline) {
      api.server.closeAllConnections();
      api.websocketServer.clients.forEach(socket => socket.terminate());
    }
  }, IDLE_SWEEP_MS);
  await api.close().finally(() => clearInterval(sweep));
}
