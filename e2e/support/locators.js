/** Locators by exact accessible name. `scope` is a page or a locator. */

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const getHeading = (scope, name) =>
  scope.getByRole('heading', {name, exact: true});

export const getTextbox = (scope, name) =>
  scope.getByRole('textbox', {name, exact: true});

/** Covered screens stay in the DOM, so this matches visible text only. */
export const getText = (scope, text) =>
  scope.getByText(text, {exact: true}).filter({visible: true});

/** Returns the topmost open sheet. */
export const getSheet = page => page.getByRole('dialog').last();
