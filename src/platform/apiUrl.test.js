import { resolveApiUrl } from './apiUrl';

test('a debug build defaults to the development server', () => {
  expect(resolveApiUrl(undefined, { isDebug: true })).toBe('http://localhost:8000');
});

test('a debug build accepts a plain HTTP address', () => {
  expect(resolveApiUrl('http://studio.local:8000', { isDebug: true })).toBe(
    'http://studio.local:8000'
  );
});

test('a release build uses its HTTPS address without a trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/', { isDebug: false })).toBe(
    'https://api.example.com'
  );
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
  'a release build refuses %j',
  url => {
    expect(() => resolveApiUrl(url, { isDebug: false })).toThrow(
      'API_URL must start with https://'
    );
  }
);
