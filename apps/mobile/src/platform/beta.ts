/** Apple keeps betas to TestFlight, so a store build can turn the label off. */
export const isBeta = process.env.EXPO_PUBLIC_BETA !== 'off';
