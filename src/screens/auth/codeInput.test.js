import {parseCodeInput} from './codeInput';

test.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123456', '12345', '12345'],
  ['a typed letter', '12', '12a', '12'],
  ['pasted digits with a space', '', '123 456', '123456'],
  ['full-width digits', '', '１２３４５６', '123456'],
  ['a pasted sentence', '', '10 分钟内有效的验证码：048213', '048213'],
  ['a code pasted after typed digits', '12', '12654321', '654321'],
  ['a digit typed after a complete code', '123456', '1234567', '7'],
])('handles %s', (_, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
