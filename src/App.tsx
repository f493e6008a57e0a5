import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashBoundary } from './components/common/CrashBoundary';
import { LaunchView } from './components/common/LaunchView';
import { PhoneClientProvider } from './components/common/PhoneClientProvider';
import { ToastProvider } from './components/common/Toast';
import { Navigation } from './routes/Navigation';
import { DeviceProvider } from './services/DeviceProvider';
import type { DeviceServices } from './services/deviceServices';
import { createStore } from './shared/redux/store';

export function App({ device }: { device: DeviceServices }) {
  const [{ store, persistor }] = useState(() => createStore(device.storage));
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider device={device}>
          <Provider store={store}>
            <PersistGate persistor={persistor} loading={<LaunchView />}>
              <PhoneClientProvider store={store} saveState={persistor.flush}>
                <CrashBoundary>
                  <ToastProvider>
                    <Navigation />
                  </ToastProvider>
                </CrashBoundary>
              </PhoneClientProvider>
            </PersistGate>
          </Provider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
