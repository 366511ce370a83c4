import {Command} from 'commander';
import {version} from '../../../package.json';
import {auditCommand} from './commands/audit';
import {bookingCommand} from './commands/booking';
import {facilityCommand} from './commands/facility';
import {feedbackCommand} from './commands/feedback';
import {keyCommand} from './commands/key';
import {periodCommand} from './commands/period';
import {providerCommand} from './commands/provider';
import {threadCommand} from './commands/thread';
import {backupCommand} from './backup';
import {demoCommand} from './demo';
import {printable} from './output';
import {serveCommand} from './serve';
import {standInCommand} from './standIn';

const program = new Command('doctor-companion')
  .description(
    "The server of the Doctor Companion app, and its administrator's commands.",
  )
  .version(version)
  .showHelpAfterError('(add --help for usage)');

serveCommand(program);
demoCommand(program);
standInCommand(program);
backupCommand(program);
facilityCommand(program);
keyCommand(program);
providerCommand(program);
auditCommand(program);
periodCommand(program);
bookingCommand(program);
threadCommand(program);
feedbackCommand(program);

program.parseAsync().catch((error: Error) => {
  console.error(error.message.split('\n').map(printable).join('\n'));
  // A server that failed to start may still hold connections to its database.
  process.exit(1);
});
