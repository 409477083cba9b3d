import {defineConfig} from '@playwright/test';
import endToEndConfig from '../playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testIgnore: [],
  timeout: 300000,
  projects: ['en', 'zh'].map(appLocale => ({
    name: appLocale,
    use: {appLocale},
  })),
});
