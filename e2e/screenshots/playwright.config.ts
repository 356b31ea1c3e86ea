import config from '../../playwright.config';

export default {
  ...config,
  testDir: '.',
  testMatch: 'capture.ts',
  timeout: 240_000,
};
