import {API_URL, PREVIEW_URL} from './environment';

const PREVIEW_PATTERN = `${PREVIEW_URL}/**`;

/** Airplane mode. The app itself still loads, as an installed app would. */
export const disconnectNetwork = async page => {
  // A page from a fulfilled route needs this permission to call a loopback API.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().route(PREVIEW_PATTERN, async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('Content-Type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
};

export const reconnectNetwork = async page => {
  await page.context().setOffline(false);
  await page.context().unroute(PREVIEW_PATTERN);
};

/** Starts the app again at the Workbench, with only what it has stored. */
export const restartApp = page => page.goto('/');

const matchApiPath = path => url =>
  url.origin === API_URL && url.pathname === path;

/** Leaves every call to the API `path` unanswered. */
export const stallApiPath = (page, path) =>
  page.route(matchApiPath(path), () => {});

/** Answers every call to the API `path` with an error. */
export const failApiPath = (
  page,
  path,
  {status = 500, code = 'internal_error'} = {},
) =>
  page.route(matchApiPath(path), route =>
    route.fulfill({status, json: {code, message: code}}),
  );
