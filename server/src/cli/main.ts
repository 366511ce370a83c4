import {Command} from 'commander';
import {version} from '../../../package.json';
import {printable} from './output';

const program = new Command('doctor-companion')
  .description(
    "The server of the Doctor Companion app, and its administrator's commands.",
  )
  .version(version)
  .showHelpAfterError('(add --help for usage)');

program.parseAsync().catch((error: Error) => {
  console.error(error.message.split('\n').map(printable).join('\n'));
  process.exitCode = 1;
});
