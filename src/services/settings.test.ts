import Config from 'react-native-config';
import { readSettings } from './settings';

jest.mock('react-native-config', () => ({}));

test('the API address comes from the build', () => {
  Config.API_URL = 'https://api.molaro.example';
  expect(readSettings().apiUrl).toBe('https://api.molaro.example');
});

test('a build without an API address says which setting is missing', () => {
  Config.API_URL = '';
  expect(readSettings).toThrow('API_URL');
});
