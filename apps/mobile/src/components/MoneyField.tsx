import { TextField, type TextFieldProps } from '../ui/TextField';

/** Holds the text as typed: read it with `parseMoney`, and start it with `centsToInput`. */
export function MoneyField(props: TextFieldProps) {
  return (
    <TextField inputMode="decimal" autoComplete="off" autoCorrect={false} suffix="€" {...props} />
  );
}
