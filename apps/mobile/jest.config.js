const untranspiled =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-react-native|ky';

const project = (platform) => {
  const { transform, moduleNameMapper } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper,
    setupFiles: ['<rootDir>/test/native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
