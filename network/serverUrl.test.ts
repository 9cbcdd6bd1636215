import {parseServerUrl} from 'network/serverUrl';

it('removes a trailing slash', () => {
  expect(parseServerUrl('https://weather.example.org/api/')).toBe('https://weather.example.org/api');
});

it.each(['http://weather.example.org', undefined])('rejects %s', value => {
  expect(() => parseServerUrl(value)).toThrow('EXPO_PUBLIC_SERVER_URL must be an https:// URL');
});
