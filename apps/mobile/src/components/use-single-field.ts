import { useState } from 'react';
import type * as z from 'zod';
import { errorMessage, fieldMessages } from '../i18n/errors';

/** A form of one text field: checked by the contract's rule, with any failure shown beside it. */
export function useSingleField(
  schema: z.ZodType<string>,
  send: (value: string) => Promise<unknown>,
  { initial = '', clearsWhenSent = false } = {},
) {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string>();
  const [isSending, setSending] = useState(false);

  async function submit(typed = value) {
    const checked = schema.safeParse(typed);
    setValue(typed);
    setError(fieldMessages(checked.error)['']);
    if (!checked.success || isSending) return;
    setSending(true);
    await send(checked.data).then(
      () => clearsWhenSent && setValue(''),
      (failure: unknown) => setError(errorMessage(failure)),
    );
    setSending(false);
  }

  function onChangeText(typed: string) {
    setValue(typed);
    setError(undefined);
  }

  return {
    field: { value, error, onChangeText, onSubmitEditing: () => void submit() },
    button: { loading: isSending, onPress: () => void submit() },
    submit,
    setError,
  };
}
