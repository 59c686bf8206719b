const { resolve } = require('node:path');

const rootDir = resolve(__dirname, '../../..');
const scripts = '\\.[jt]sx?$';

/** jest-expo's preset for one platform, run from the repository's root. */
module.exports = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = preset.transform[scripts];
  const [untransformed, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir,
    testMatch: ['<rootDir>/tests/native/*.test.{ts,tsx}'],
    transform: {
      [scripts]: [
        'babel-jest',
        {
          caller: { ...babel.caller, supportsReactCompiler: true },
          configFile: `${rootDir}/apps/mobile/babel.config.js`,
        },
      ],
    },
    // These ship only as ES modules.
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(@noble|@shopify|sepa-payment-qr-code|'),
      ...neverTransformed,
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/tests/native/support/native-modules.ts'],
  };
};
