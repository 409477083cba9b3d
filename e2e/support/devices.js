/** Controls the fake device of dev/preview/adapters from Playwright. */

const getDeviceState = (page, name) =>
  page.evaluate(stateName => window.fakeDevice.getDeviceState(stateName), name);

/**
 * Sets what the device reports, before or after the app is opened. The
 * settings survive a reload.
 *
 * @param {import('@playwright/test').Page} page
 * @param {object} settings
 * @param {'available' | 'denied' | 'unavailable'} [settings.camera]
 * @param {'office' | 'near' | 'far' | 'lowAccuracy' | 'mocked' | 'denied' |
 *   'servicesOff' | 'timeout' | 'unavailable'} [settings.location]
 * @param {'granted' | 'denied'} [settings.notifications]
 */
export const configureDevice = async (page, settings) => {
  for (const entry of Object.entries(settings)) {
    if (page.url() === 'about:blank') {
      await page.addInitScript(([name, value]) => {
        localStorage[`fakeDevice.${name}`] ??= JSON.stringify(value);
      }, entry);
    } else {
      await page.evaluate(
        ([name, value]) => window.fakeDevice.setDeviceState(name, value),
        entry,
      );
    }
  }
};

/** Sends the app to the background and back to the foreground. */
export const simulateAppSwitch = page =>
  page.evaluate(() => window.fakeDevice.simulateAppSwitch());

/** @returns {Promise<Array<'application' | 'location'>>} */
export const getOpenedSettings = page => getDeviceState(page, 'openedSettings');

const selectWheelValues = async (page, values) => {
  for (const [name, value] of Object.entries(values)) {
    await page
      .getByTestId(`picker-${name}`)
      .selectOption({value: String(Number(value))});
  }
};

/** Sets the open date picker to `date` (`YYYY-MM-DD`) without confirming it. */
export const pickDate = (page, date) => {
  const [year, month, day] = date.split('-');
  return selectWheelValues(page, {year, month, day});
};

/** Sets the open time picker to `time` (`HH:mm`) without confirming it. */
export const pickTime = (page, time) => {
  const [hour, minute] = time.split(':');
  return selectWheelValues(page, {hour, minute});
};

const clickAndWaitForEvent = async (locator, eventName) => {
  const [event] = await Promise.all([
    locator.page().waitForEvent(eventName),
    locator.click(),
  ]);
  return event;
};

/**
 * Clicks `locator` and answers the gallery or document picker that it opens.
 *
 * @param {import('@playwright/test').Locator} locator
 * @param {Array<{name: string, mimeType: string, buffer: Buffer}> | string[]} files
 */
export const pickFiles = async (locator, files) => {
  const fileChooser = await clickAndWaitForEvent(locator, 'filechooser');
  await fileChooser.setFiles(files);
};

/** Clicks `locator` and returns the file that the app opens or shares. */
export const receiveFile = async locator => {
  const download = await clickAndWaitForEvent(locator, 'download');
  return {name: download.suggestedFilename(), path: await download.path()};
};

/** Returns the displayed system notifications, newest first. */
export const getDisplayedMessages = page =>
  getDeviceState(page, 'displayedMessages');

export const emitScriptedMessage = page =>
  page.evaluate(() => window.fakeDevice.emitScriptedMessage());

/** Presses a displayed message. `isColdStart` restarts the app with the press. */
export const pressMessage = async (
  page,
  message,
  {isColdStart = false} = {},
) => {
  await page.evaluate(
    parameters => window.fakeDevice.pressMessage(...parameters),
    [message, {isColdStart}],
  );
  if (isColdStart) {
    await page.reload();
  }
};
