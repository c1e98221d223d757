import type * as native from './push';

/** Expo's push service reaches phones only. In a browser, mail does this job. */
export const canReceivePush: typeof native.canReceivePush = () => false;

export const getPushToken: typeof native.getPushToken = () => Promise.resolve(null);

export const watchPushTaps: typeof native.watchPushTaps = () => Promise.resolve(() => undefined);
