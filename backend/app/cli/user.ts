import type { Command } from 'commander';
import { issueResetCode, RESET_CODE_HOURS, setModerator } from '../services/accounts/operator.ts';
import { dataCommand, withStore, type DataOption } from './command.ts';

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('manage accounts');

  dataCommand(user, 'moderator <email>')
    .description('make an account a moderator')
    .option('--revoke', 'take the flag away instead')
    .action(async (email: string, options: DataOption & { revoke?: true }) => {
      await withStore(options, (store) => setModerator(store, email, !options.revoke));
      console.log(`${email} is ${options.revoke ? 'not' : 'now'} a moderator`);
    });

  dataCommand(user, 'reset <email>')
    .description('print a one-time code for setting a new password')
    .action(async (email: string, options: DataOption) => {
      console.log(await withStore(options, (store) => issueResetCode(store, email)));
      console.error(`The code works once, within ${RESET_CODE_HOURS} hours.`);
    });
}
