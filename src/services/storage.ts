import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './deviceServices';

export const storage: DeviceStorage = createAsyncStorage('molaro');
