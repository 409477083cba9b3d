import {parseServerUrl} from './serverUrls';

test.each([
  'office.example.com',
  ' Office.Example.COM/ ',
  'HTTPS://office.example.com',
  'ｈｔｔｐｓ：／／office。example。com',
  'https://office.example.com/health',
  'https://office.example.com/?from=mail',
  'Server address: https://office.example.com.\r\n',
  '服务器地址：https://office.example.com。',
  '<https://office.example.com>',
])('reads %j as https://office.example.com', text => {
  expect(parseServerUrl(text)).toBe('https://office.example.com');
});

test.each([
  ['example.com:8443/Tongban/', 'https://example.com:8443/Tongban'],
  ['http://office.example.com', 'http://office.example.com'],
  ['localhost:8000', 'http://localhost:8000'],
  ['[::1]:8000', 'http://[::1]:8000'],
])('reads %j as %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  'https://',
  'our office',
  'lin.mei@example.com',
  'ftp://office.example.com',
  'office.example.com:99999',
  'https://a.example.com or https://b.example.com',
])('rejects %j', text => {
  expect(parseServerUrl(text)).toBeNull();
});
