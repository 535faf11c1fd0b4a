const { readdirSync } = require('node:fs')
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config')

const standIns = readdirSync(`${__dirname}/tests/standIns`).map(
  (name) => `<rootDir>/tests/standIns/${name}`,
)

/** Packages that phones load as ES modules or untranspiled source, beyond those that Expo lists. */
const untranspiled = ['@notifee', '@shopify', 'kysely', 'lucide-react-native', 'unpdf', 'uuid']

function project({ watchPlugins, ...preset }) {
  const { '\\.[jt]sx?$': babel, ...assets } = preset.transform
  const [packages, ...otherIgnored] = preset.transformIgnorePatterns
  return {
    ...preset,
    rootDir: __dirname,
    roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/../shared/src'],
    testMatch: ['<rootDir>/tests/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'node'],
    transform: {
      ...assets,
      '\\.(m?js|jsx|tsx?)$': [
        babel[0],
        { ...babel[1], configFile: `${__dirname}/tests/support/babel.config.js` },
      ],
    },
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${untranspiled.join('|')}|`),
      ...otherIgnored,
    ],
    setupFilesAfterEnv: [...standIns, '<rootDir>/tests/support/setup.ts'],
  }
}

module.exports = {
  projects: [project(getIOSPreset()), project(getAndroidPreset())],
  maxWorkers: 2,
  testTimeout: 240_000,
}
