module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['/build/', '/dist/', '/drizzle/', '/test-results/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      env: { node: true },
    },
    {
      files: ['bench/**', 'e2e/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              '**/db/*',
              '@notifee/*',
              '@op-engineering/*',
              '@sayem314/*',
              'react-native-tts',
            ],
          },
        ],
      },
    },
  ],
};
