import {getButton, getTextbox} from '../support/locators';
import {FIXED_CODE} from '../support/testServer';

/** The steps of the account screens on `page`, in the language of `t`. */
export const createAccountSteps = (page, t) => {
  // The last match is the one in a sheet, when a sheet repeats a label.
  const clickButton = key => getButton(page, t(key)).last().click();
  const clickRow = name => page.getByRole('button', {name}).last().click();
  const getField = key => getTextbox(page, t(key));

  const submitPassword = async (email, password) => {
    await getField('signIn.email').fill(email);
    await getField('password.label').fill(password);
    await clickButton('signIn.submit');
  };

  const requestCode = async email => {
    await page.getByRole('radio', {name: t('signIn.methods.code')}).click();
    await getField('signIn.email').fill(email);
    await clickButton('signIn.sendCode');
  };

  const enterCode = (code = FIXED_CODE) =>
    getField('verifyCode.label').pressSequentially(code);

  return {
    enterCode,
    getField,
    clickButton,
    clickRow,
    requestCode,
    submitPassword,
  };
};
