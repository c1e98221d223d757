import { email } from '@swapshelf/contracts/fields';
import { OperatorError } from '../platform/operator-error.ts';
import type { SiteCommand } from './site-command.ts';

function readAddress(typed = '') {
  const address = email.safeParse(typed).data;
  if (!address) throw new OperatorError(`"${typed}" is not an e-mail address.`);
  return address;
}

export const moderatorCommands: SiteCommand[] = [
  {
    name: 'moderator add',
    summary: 'Make this address a moderator, whether or not it has an account yet',
    arguments: '<email>',
    async run({ db, accounts }, { args }, output) {
      const address = readAddress(args[0]);
      const added = await accounts.addModerator(db, address);
      output.line(`${address} is ${added ? 'now' : 'already'} a moderator.`);
    },
  },
  {
    name: 'moderator remove',
    summary: 'Take back what `moderator add` gave',
    arguments: '<email>',
    async run({ db, accounts }, { args }, output) {
      const address = readAddress(args[0]);
      if (!(await accounts.removeModerator(db, address))) {
        throw new OperatorError(
          `${address} was not added as a moderator. A member of Cognito's group is removed in Cognito.`,
        );
      }
      output.line(`${address} is no longer a moderator.`);
    },
  },
];
