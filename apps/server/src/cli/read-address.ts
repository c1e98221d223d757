import { email } from '@swapshelf/contracts/fields';
import { OperatorError } from '../platform/operator-error.ts';

export function readAddress(typed = '') {
  const address = email.safeParse(typed).data;
  if (!address) throw new OperatorError(`"${typed}" is not an e-mail address.`);
  return address;
}
