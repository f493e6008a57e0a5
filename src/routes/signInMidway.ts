import { useUser } from '@molaro/client/state/clientState';
import {
  CommonActions,
  useNavigation,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import type { PatientDestination, RootRoutes } from './routeList';

/** Opens the destination for a patient, and takes a visitor there by way of signing in. */
export function useOpenAsPatient() {
  const navigation = useNavigation();
  const user = useUser();
  return (next: PatientDestination) => {
    if (user) {
      // A form that is already open further back is reused, with what was typed into it.
      navigation.dispatch(
        CommonActions.navigate(next.name, next.params, { pop: true }),
      );
    } else {
      navigation.navigate('SignIn', { next });
    }
  };
}

/** The screens that a visitor had open under the sign-in screen, and the one that they chose. */
export function stateAfterSignIn(
  visitorState: NavigationState | undefined,
): InitialState | undefined {
  const routes =
    visitorState?.routes.filter(route => route.name !== 'Welcome') ?? [];
  const signInIndex = routes.findIndex(route => route.name === 'SignIn');
  if (signInIndex < 1) {
    return undefined;
  }
  const signIn: RootRoutes['SignIn'] = routes[signInIndex]?.params;
  const browsed = routes.slice(0, signInIndex);
  return { routes: signIn?.next ? [...browsed, signIn.next] : browsed };
}
