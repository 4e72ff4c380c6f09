// Libraries that ship only ES modules, which Jest has to compile.
const esModules = 'uuid|d3-|internmap|@shopify/flash-list';

module.exports = {
  testTimeout: 120_000,
  // One for each platform. More would compile the same files side by side.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
      setupFiles: ['<rootDir>/test/native-modules.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/quiet-console.ts'],
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${esModules}|`),
      ),
    };
  }),
};
