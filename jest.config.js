const moduleNameMapper = {
  '\\.css$': '<rootDir>/testing/emptyModule.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@testing/(.*)$': '<rootDir>/testing/$1',
};

/** Screens and phone adapters (`*.test.tsx`) run once as each phone. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/testing/setupPhone.ts'],
  moduleNameMapper,
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|nativewind|standard-navigation))',
  ],
});

/** Rules, use cases and the server (`*.test.ts`) run in plain Node. */
const plainNode = (displayName, folders) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.ts`),
  moduleNameMapper,
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      { configFile: false, presets: [['babel-preset-expo', { worklets: false }]] },
    ],
  },
  transformIgnorePatterns: ['/node_modules/'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    plainNode('logic', ['src', 'plugins', 'scripts']),
    plainNode('server', ['server']),
    phone('ios'),
    phone('android'),
  ],
};
