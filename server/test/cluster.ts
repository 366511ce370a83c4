import {execFileSync} from 'node:child_process';
import {scratchDirectory} from './processes';

/** A throw-away PostgreSQL cluster, which its maker may stop and start at will. */
export function createCluster() {
  const folder = scratchDirectory();
  const run = (action: string) =>
    execFileSync('bash', ['scripts/postgres-cluster.sh', action, folder.path], {
      encoding: 'utf8',
    }).trim();
  return {
    url: run('create'),
    stop: () => run('stop'),
    start: () => run('start'),
    remove() {
      try {
        run('stop');
      } finally {
        folder.remove();
      }
    },
  };
}
