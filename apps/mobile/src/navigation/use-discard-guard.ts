import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../ui/confirm';

/**
 * Asks before a screen with unsaved input is left. The function that it returns asks the same
 * question before any other action that would lose the input.
 */
export function useDiscardGuard(isUnsaved: boolean, question: Parameters<typeof confirm>[0]) {
  const navigation = useNavigation();
  async function discard(then: () => void) {
    if (await confirm({ ...question, danger: true })) then();
  }
  usePreventRemove(isUnsaved, ({ data }) => void discard(() => navigation.dispatch(data.action)));
  return discard;
}
