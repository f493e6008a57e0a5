import { createContext, useContext, type ReactNode } from 'react';
import type { DeviceServices } from './deviceServices';

const DeviceContext = createContext<DeviceServices | null>(null);

interface Props {
  device: DeviceServices;
  children: ReactNode;
}

export function DeviceProvider({ device, children }: Props) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice needs a DeviceProvider above it.');
  }
  return device;
}
