import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'ro.molaro.app.session';

test('the token is saved for this phone only', async () => {
  setGenericPassword.mockResolvedValue({ service });
  await keychain.save('abc');
  expect(setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service,
    accessible: 'thisDeviceOnly',
  });
});

test('a refused save is an error', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychain.save('abc')).rejects.toThrow('refused');
});

test('a saved token is read back', async () => {
  getGenericPassword.mockResolvedValue({ password: 'abc' });
  expect(await keychain.read()).toBe('abc');
});

test('an empty keychain reads as null', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await keychain.read()).toBeNull();
});

test('a failed read is not taken for an empty keychain', async () => {
  getGenericPassword.mockRejectedValue(new Error('Locked'));
  await expect(keychain.read()).rejects.toThrow('Locked');
});

test('clearing removes the entry', async () => {
  await keychain.clear();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
