import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Swapshelf',
  slug: 'swapshelf',
  scheme: 'swapshelf',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
