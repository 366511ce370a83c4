import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, mkdtempSync, openSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';

export const OPERATOR_KEY = 'an-operator-key-for-the-tests-only';

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has printed. */
  output(): string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function scratchDirectory() {
  const path = mkdtempSync(join(tmpdir(), 'doctor-companion-'));
  return {path, remove: () => rmSync(path, {recursive: true, force: true})};
}

/**
 * Runs `node ...args` on a free port until it prints `Listening on <url>`.
 * It inherits no setting, so it cannot reach a developer's own database or mail.
 */
export async function startProcess(
  args: string[],
  settings: Record<string, string | undefined> = {},
): Promise<ServerProcess> {
  const scratch = scratchDirectory();
  const logPath = join(scratch.path, 'output');
  const log = openSync(logPath, 'a');
  const child = spawn(process.execPath, args, {
    env: {
      PORT: '0',
      OPERATOR_KEY,
      DATA_DIR: join(scratch.path, 'data'),
      ...settings,
    },
    stdio: ['ignore', log, log],
  });
  closeSync(log);

  let lastOutput: string | undefined;
  const output = () => lastOutput ?? readFileSync(logPath, 'utf8');
  const exited = once(child, 'exit').then(([code]): number | null => {
    lastOutput = output();
    scratch.remove();
    return code;
  });

  while (lastOutput === undefined) {
    const url = /^Listening on (\S+)\n/m.exec(output())?.[1];
    if (url && child.pid) {
      const stop = (signal?: NodeJS.Signals) => {
        child.kill(signal);
        return exited;
      };
      return {url, pid: child.pid, output, stop};
    }
    await delay(20);
  }
  throw new Error(`Exited with ${await exited}: ${lastOutput}`);
}

/** Calls a running server as the holder of a token. A refusal throws. */
export function caller(url: string, token = '') {
  return async <Reply>(
    method: string,
    path: string,
    body?: object,
    headers?: Record<string, string>,
  ): Promise<Reply> => {
    const reply = await fetch(url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) {
      throw new Error(`${method} ${path}: ${reply.status} ${text}`);
    }
    return JSON.parse(text);
  };
}
