import { useClient } from '@molaro/client/clientContext';
import { ApiError } from '@molaro/client/connection/ApiError';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '../../services/DeviceProvider';
import type { DeviceStorage } from '../../services/deviceServices';

const TOKEN_KEY = 'deviceToken';

async function tokenOfThisInstall(storage: DeviceStorage): Promise<string> {
  const saved = await storage.getItem(TOKEN_KEY);
  if (saved) {
    return saved;
  }
  const token = nanoid();
  await storage.setItem(TOKEN_KEY, token);
  return token;
}

/** Registers this phone for pushes at each connection, which covers each sign-in and repeats a failed try. */
export function useDeviceRegistration(): void {
  const { api, socket } = useClient();
  const { storage, crashReports } = useDevice();

  useEffect(() => {
    async function register() {
      try {
        await api.account.registerDevice({
          token: await tokenOfThisInstall(storage),
          platform: Platform.OS === 'ios' ? 'ios' : 'android',
        });
      } catch (error) {
        if (!(error instanceof ApiError)) {
          crashReports.report(error);
        }
      }
    }

    if (socket.connected) {
      register();
    }
    socket.on('connect', register);
    return () => {
      socket.off('connect', register);
    };
  }, [api, socket, storage, crashReports]);
}
