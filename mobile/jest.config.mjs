import expoPreset from 'jest-expo/jest-preset.js';

const { transform, transformIgnorePatterns } = expoPreset;

// A zone other than Vanuatu's exposes any use of the device's zone.
process.env.TZ = 'Europe/Paris';

export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@notifee|lucide-react-native|'),
  ),
  clearMocks: true,
  testTimeout: 60_000,
};
