import {buildFileUri, resolvePath, sanitizeFileName} from './paths';

jest.mock('react-native-blob-util', () => require('@testing/fakeBlobUtil'));

test('a path with reserved characters survives conversion to a URI', () => {
  const path = '/app/cache/报销单 #1 100%.pdf';

  const uri = buildFileUri(path);

  expect(uri).not.toMatch(/[ #报]/);
  expect(resolvePath(uri)).toBe(path);
});

test.each([
  ['报销单 1月.pdf', '报销单 1月.pdf'],
  ['Q1/Q2: plan.xlsx', 'Q1_Q2_ plan.xlsx'],
  ['../notes.txt', '__notes.txt'],
  ['..', '_'],
  ['', '_'],
  [`${'报'.repeat(100)}.pdf`, `${'报'.repeat(60)}.pdf`],
])('sanitizeFileName converts "%s"', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});
