function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...project } = preset;
  return {
    ...project,
    roots: ['<rootDir>/src', '<rootDir>/test/app'],
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|country-to-currency|'),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@domain/(.*)$': '<rootDir>/domain/$1',
      '^uuid$': require.resolve('uuid'),
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/nativeModules.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 120_000,
  maxWorkers: 2,
};
