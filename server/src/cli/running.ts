import {join} from 'node:path';
import type {RunningServer} from '../http/listen';

/** The build puts the browser app beside the bundled command. */
export const WEB_APP_DIRECTORY = join(__dirname, 'web');

/** Says where the server is, and closes it on the first signal to stop. */
export function runUntilStopped(server: RunningServer, notes: string[]) {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close()));
  }
  console.log([`Listening on ${server.url}`, ...notes].join('\n'));
}
