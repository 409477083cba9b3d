import {buildPerson} from '@testing/builders/approvals';
import {i18n} from '@translations/i18n';
import {buildPresetValues} from './presets';
import {buildStep, TEMPLATE_SCHEMA} from './templateFormValues';

test.each(['leave', 'expense', 'purchase', 'trip'])(
  'the %s preset needs only an approver',
  async presetName => {
    const values = {
      ...buildPresetValues(presetName),
      steps: [buildStep(buildPerson('Zhou Wen'))],
    };

    expect(await TEMPLATE_SCHEMA.isValid(values)).toBe(true);
  },
);

test.each([
  ['en', ['Expense claim', 'Amount', 'Purpose', 'Receipts']],
  ['zh', ['报销', '报销金额', '费用说明', '发票']],
])('a preset uses the language %s', async (locale, expectedTexts) => {
  await i18n.changeLanguage(locale);

  const {name, fields} = buildPresetValues('expense');

  expect([name, ...fields.map(({label}) => label)]).toEqual(expectedTexts);
});
