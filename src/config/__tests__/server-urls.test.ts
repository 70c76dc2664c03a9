import { parseServerUrls } from '../server-urls';

it('refuses an http API_URL in a release build', () => {
  expect(() =>
    parseServerUrls({ API_URL: 'http://api.example.com' }, false),
  ).toThrow('API_URL in .env must start with https:// in a release build');
});

it('refuses an http RELAY_URL in a release build', () => {
  const environment = {
    API_URL: 'https://api.example.com',
    RELAY_URL: 'http://api.example.com',
  };

  expect(() => parseServerUrls(environment, false)).toThrow('RELAY_URL');
});

it('accepts http in a debug build', () => {
  expect(
    parseServerUrls({ API_URL: 'http://localhost:8000' }, true).apiUrl,
  ).toBe('http://localhost:8000');
});

it('names a missing API_URL', () => {
  expect(() => parseServerUrls({}, true)).toThrow('API_URL');
});

it('removes a trailing slash and surrounding whitespace', () => {
  expect(
    parseServerUrls({ API_URL: ' https://api.example.com/\r' }, false).apiUrl,
  ).toBe('https://api.example.com');
});

it('uses API_URL when RELAY_URL is empty', () => {
  const { relayUrl } = parseServerUrls(
    { API_URL: 'https://api.example.com', RELAY_URL: '' },
    false,
  );

  expect(relayUrl).toBe('https://api.example.com');
});
