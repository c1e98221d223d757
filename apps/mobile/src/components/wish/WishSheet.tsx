import { lazy, Suspense } from 'react';
import type { WishFormProps } from './WishForm';

// Several screens share the form, which would otherwise put it in the first download.
const WishForm = lazy(async () => ({ default: (await import('./WishForm')).WishForm }));

export const WishSheet = (props: WishFormProps) => (
  <Suspense>
    <WishForm {...props} />
  </Suspense>
);
