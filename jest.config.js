// Dates in tests are written for the app's home time zone.
process.env.TZ = 'America/Sao_Paulo';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'gifted-charts-core',
  '@?firebase',
];

const SHARED_OPTIONS = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(?!node_modules).*dist/', '<rootDir>/dev/.data/'],
};

function createNodeProject(displayName, testMatch) {
  return { ...SHARED_OPTIONS, displayName, testMatch, testEnvironment: 'node' };
}

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/{components,constants,hooks,screens}/**/*.test.{ts,tsx}',
      '<rootDir>/lib/{services,storage,stores}/**/*.test.{ts,tsx}',
    ],
    testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-phone.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', [
      '<rootDir>/{lib/domain,types,backend,dev,tests/config}/**/*.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...createNodeProject('emulator', ['<rootDir>/tests/emulator/**/*.test.ts']),
      globalSetup: '<rootDir>/tests/support/start-test-stack.ts',
      globalTeardown: '<rootDir>/tests/support/stop-test-stack.ts',
    },
  ],
};
