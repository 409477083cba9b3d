import '@translations/i18n';
import {getListError} from './lineErrors';

test('accepts the maximum number of titles of 100 code points', () => {
  expect(getListError(Array(200).fill('😀'.repeat(100)), 200)).toBeUndefined();
});

test('states the line count and the limit when there are too many', () => {
  expect(getListError(Array(201).fill('Task'), 200)).toMatch(/201.*200/);
});
