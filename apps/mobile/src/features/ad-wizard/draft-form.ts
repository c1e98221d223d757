import type { AdChanges } from '@swapshelf/contracts/ad-input';
import type { FieldError } from '@swapshelf/contracts/errors';
import type { AmountField, Draft } from '../../components/ad-drafts/draft';
import type { DraftChange } from '../../components/ad-drafts/drafts';
import { translateCode } from '../../i18n/i18n';

/** What a step needs to show and change a draft. `errors` are those that it should show. */
export function draftForm(draft: Draft, errors: FieldError[], change: (to: DraftChange) => void) {
  function errorOf(field: keyof AdChanges) {
    const error = errors.find((each) => each.field === field);
    return error && translateCode(error.code, error.values);
  }

  return {
    draft,
    fields: draft.fields,
    change,
    errorOf,

    set: (changed: Draft['fields']) =>
      change(({ fields }) => ({ fields: { ...fields, ...changed } })),

    /** The props of a `MoneyField`. */
    amount: (field: AmountField) => ({
      value: draft.amounts[field],
      error: errorOf(field),
      onChangeText: (typed: string) =>
        change(({ amounts }) => ({ amounts: { ...amounts, [field]: typed } })),
    }),
  };
}

export interface StepProps {
  form: ReturnType<typeof draftForm>;
  /** What the Next button does, for the Enter key in a step's last field. */
  onNext?: () => void;
}
