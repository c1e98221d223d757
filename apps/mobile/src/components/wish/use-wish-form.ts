import { centsToInput, parseMoney } from '@swapshelf/contracts/money';
import type { Place } from '@swapshelf/contracts/places';
import type { PlatformId } from '@swapshelf/contracts/platforms';
import {
  ALERTS_PER_DAY,
  wishTerms,
  type Wish,
  type WishTerms,
} from '@swapshelf/contracts/wishlist';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/api-error';
import { useMe, useUpdateMe } from '../../api/me';
import { hasOneWish, saveWish } from '../../api/wishlist';
import { errorMessage, fieldMessages } from '../../i18n/errors';
import { useFormat } from '../../i18n/format';
import { translateCode } from '../../i18n/i18n';
import { confirm } from '../../ui/confirm';
import { toast } from '../../ui/toast';

export interface WishSubject {
  game: Wish['game'];
  platformId: PlatformId | null;
  /** The wish to change. Without it, a new one is added. */
  wish?: Wish;
}

export function useWishForm({ game, platformId, wish }: WishSubject, onDone: () => void) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const me = useMe().data;
  const updateMe = useUpdateMe();
  const [start] = useState({
    platformId,
    price: centsToInput(wish?.maxPriceCents, locale),
    maxKm: wish?.maxKm ?? null,
    alertsOn: wish?.alertsOn ?? true,
    place: null as Place | null,
  });
  const [values, setValues] = useState(start);
  const [errors, setErrors] = useState<Record<string, string>>({});
  const needsPlace = values.maxKm !== null && me?.lat === null;

  async function askForConsent() {
    if (!me || me.emailAlerts || !(await hasOneWish().catch(() => false))) return;
    const agrees = await confirm({
      title: t('wishlist.consent.title'),
      message: t('wishlist.consent.message', { email: me.email, limit: ALERTS_PER_DAY }),
      confirmLabel: t('wishlist.consent.yes'),
      cancelLabel: t('wishlist.consent.no'),
    });
    if (agrees) updateMe.mutate({ emailAlerts: true });
  }

  const save = useMutation({
    async mutationFn(terms: WishTerms) {
      if (needsPlace && values.place) {
        const { country, postcode, town } = values.place;
        await updateMe.mutateAsync({ country, postcode, town });
      }
      await saveWish({ ...terms, gameId: game.id }, wish?.id);
      if (!wish && terms.alertsOn) await askForConsent();
    },
    onSuccess() {
      onDone();
      if (!wish) toast(t('wishlist.added', { title: game.title }));
    },
    onError(error) {
      const fields = error instanceof ApiError ? error.fields : {};
      const isBesideField = Object.keys(wishTerms.shape).some((field) => field in fields);
      setErrors(isBesideField ? fields : { form: errorMessage(error) });
    },
  });

  function submit() {
    const price = parseMoney(values.price);
    const terms = wishTerms.safeParse({ ...values, maxPriceCents: price.ok ? price.cents : null });
    const found = fieldMessages(terms.error);
    if (!price.ok) found.maxPriceCents = translateCode(price.code);
    if (needsPlace && !values.place) {
      found.place = t('common.invalid.required');
      // On a small phone the field lies below the fold, so the footer says it too.
      found.form = t('wishlist.errors.placeRequired');
    }
    setErrors(found);
    if (terms.success && Object.keys(found).length === 0 && !save.isPending)
      save.mutate(terms.data);
  }

  return {
    values,
    errors,
    needsPlace,
    submit,
    isSaving: save.isPending,
    hasTyped: values.price !== start.price,
    change(changes: Partial<typeof values>) {
      setValues((before) => ({ ...before, ...changes }));
      setErrors({});
    },
  };
}
