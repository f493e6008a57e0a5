import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('a saved entry can be read back', async () => {
  await storage.setItem('language', 'ro');
  expect(await storage.getItem('language')).toBe('ro');
});

test('a removed entry reads as null', async () => {
  await storage.setItem('language', 'ro');
  await storage.removeItem('language');
  expect(await storage.getItem('language')).toBeNull();
});
