import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from './routeList';

export const Stack = createNativeStackNavigator<RootRoutes>();

type RootStack = typeof Stack;

// Gives `useNavigation()` our routes everywhere.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
