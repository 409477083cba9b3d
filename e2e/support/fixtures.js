import {test as baseTest, expect} from '@playwright/test';
import {findUnnamedControls} from './accessibility';
import {PREVIEW_URL} from './environment';
import {createTestServer} from './testServer';
import {getTranslator} from './translations';

export {expect};

const DEVICE_LOCALES = {en: 'en-GB', zh: 'zh-CN'};
// The browser logs these for every failed call, including the expected ones.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

/** Returns the browser storage of an app in which `account` is signed in. */
const buildSignedInStorage = async (account, locale) => {
  const user = await account.callApi('PATCH', '/me', {locale});
  const value = JSON.stringify({
    token: JSON.stringify(account.token),
    user: JSON.stringify(user),
  });
  return {
    cookies: [],
    origins: [
      {origin: PREVIEW_URL, localStorage: [{name: 'persist:session', value}]},
    ],
  };
};

const collectErrors = (page, errors) => {
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
};

export const test = baseTest.extend({
  appLocale: ['en', {option: true}],

  t: ({appLocale}, provide) => provide(getTranslator(appLocale)),

  /** `setTime(instant)` applies to later API calls and to apps opened later. */
  clock: ({}, provide) =>
    provide({
      offsetMs: 0,
      setTime(instant) {
        this.offsetMs = new Date(instant) - Date.now();
      },
    }),

  server: ({clock}, provide) => provide(createTestServer(clock)),

  /**
   * `openApp({account, path, locale, beforeLoad})` opens the app on a device of
   * its own and returns the page. The test fails if that app logs an error or
   * ends on a control with no accessible name.
   */
  openApp: async ({appLocale, browser, clock, server}, provide) => {
    const pages = [];
    const errors = [];

    await provide(
      async ({account, path = '/', locale = appLocale, beforeLoad} = {}) => {
        const context = await browser.newContext({
          locale: DEVICE_LOCALES[locale],
          storageState:
            account && (await buildSignedInStorage(account, locale)),
        });
        if (clock.offsetMs !== 0) {
          await context.setExtraHTTPHeaders(server.getClockHeaders());
          await context.clock.setSystemTime(Date.now() + clock.offsetMs);
        }
        const page = await context.newPage();
        pages.push(page);
        collectErrors(page, errors);
        await beforeLoad?.(page);
        await page.goto(path);
        return page;
      },
    );

    for (const page of pages.filter(candidate => !candidate.isClosed())) {
      expect
        .soft(await findUnnamedControls(page), 'unnamed controls')
        .toEqual([]);
      await page.context().unrouteAll({behavior: 'ignoreErrors'});
      await page.context().close();
    }
    expect(errors, 'console errors').toEqual([]);
  },
});
