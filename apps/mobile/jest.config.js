// `npm test` runs the iOS preset; `APP_PLATFORM=android npm test` runs the same tests as Android.
const platform = process.env.APP_PLATFORM ?? 'ios';
const preset = require(`jest-expo/${platform}/jest-preset`);

const [, babel] = preset.transform['\\.[jt]sx?$'];
const esmOnly = 'ky|firebase|@firebase|lucide-react-native|@legendapp';

module.exports = {
  ...preset,
  watchPlugins: [],
  transform: {
    ...preset.transform,
    '\\.[jt]sx?$': ['babel-jest', { ...babel, presets: ['babel-preset-expo'] }],
    '\\.mjs$': ['babel-jest', { ...babel, presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esmOnly}|`),
  ),
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/harness/native-network.ts', ...preset.setupFiles],
  setupFilesAfterEnv: ['<rootDir>/test/harness/setup.ts'],
  testTimeout: 120_000,
};
