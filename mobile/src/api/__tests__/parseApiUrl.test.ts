import { parseApiUrl } from '../parseApiUrl';

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://club.example/api/', { allowHttp: false })).toBe(
    'https://club.example/api',
  );
});

test('accepts http in a development build', () => {
  expect(parseApiUrl('http://localhost:4000', { allowHttp: true })).toBe('http://localhost:4000');
});

test('rejects http in a release build', () => {
  expect(() => parseApiUrl('http://club.example', { allowHttp: false })).toThrow('must use https');
});

test.each([undefined, '', 'club.example', 'https://', 'ftp://club.example', 'https://a.example?b'])(
  'rejects %p',
  (value) => {
    expect(() => parseApiUrl(value, { allowHttp: true })).toThrow('API_URL must be a URL');
  },
);
