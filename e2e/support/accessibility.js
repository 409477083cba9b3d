const UNNAMED_CONTROL =
  /^\s*- (button|checkbox|link|radio|searchbox|switch|tab|textbox)(?! ")\b/;

/** Returns the lines of the accessibility tree that are controls with no name. */
export const findUnnamedControls = async page => {
  const snapshot = await page.locator('body').ariaSnapshot();
  return snapshot.split('\n').filter(line => UNNAMED_CONTROL.test(line));
};
