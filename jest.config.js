const shippedAsModules = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'color',
  'immer',
  'react-redux',
  '@reduxjs',
  'saxen',
];

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      // Rules and services need no React Native, and start far sooner without it.
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!saxen/)'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            presets: [['@babel/preset-typescript']],
            plugins: ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs'],
            babelrc: false,
            configFile: false,
          },
        ],
      },
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
      transformIgnorePatterns: [
        `/node_modules/(?!(${shippedAsModules.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
