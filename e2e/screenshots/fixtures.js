import path from 'node:path';
import {findUnnamedControls} from '../support/accessibility';
import {PROJECT_DIRECTORY} from '../support/environment';
import {test as endToEndTest, expect} from '../support/fixtures';

export {expect};

const VIEWPORTS = [
  {width: 390, height: 800},
  {width: 320, height: 640},
];
const COLOR_SCHEMES = ['light', 'dark'];
const ANIMATION_DELAY_MS = 300;
// An open sheet animates to its new position after a resize.
const RESIZE_DELAY_MS = 500;

const captureVariants = async (page, pathPrefix) => {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RESIZE_DELAY_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({
        path: `${pathPrefix}.${colorScheme}.${viewport.width}.png`,
      });
    }
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await page.emulateMedia({colorScheme: COLOR_SCHEMES[0]});
};

export const test = endToEndTest.extend({
  /** `captureScreen(page, 'feature/state')` saves both themes at both widths. */
  captureScreen: ({appLocale}, provide) =>
    provide(async (page, name) => {
      expect
        .soft(await findUnnamedControls(page), `unnamed controls in ${name}`)
        .toEqual([]);
      await captureVariants(
        page,
        path.join(PROJECT_DIRECTORY, 'screenshots', `${name}.${appLocale}`),
      );
    }),
});
