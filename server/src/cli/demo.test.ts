import {exec} from 'node:child_process';
import {tmpdir} from 'node:os';
import {promisify} from 'node:util';
import {caller, startProcess} from '../../test/processes';
import {CLI} from '../../test/remote';

test('the account and the commands that the demo prints work as printed', async () => {
  const demo = await startProcess([CLI, 'demo'], {OPERATOR_KEY: ''});
  try {
    const [, identifier, password] = /^ +(\S+) +(\S+) +ready/m.exec(
      demo.output(),
    );
    const [approve, list] = demo.output().match(/^ +node .*/gm);
    const inSecondTerminal = async command =>
      (await promisify(exec)(command, {cwd: tmpdir()})).stdout;
    const [, id] = /approve (\S+)/.exec(approve);

    expect(await inSecondTerminal(list)).toContain(id);
    await inSecondTerminal(approve);

    const {accessToken} = await caller(demo.url)('POST', '/auth/sign-in', {
      identifier,
      password,
    });
    const period = await caller(demo.url, accessToken)('GET', `/periods/${id}`);
    expect(period.status).toBe('approved');
  } finally {
    await demo.stop();
  }
});
