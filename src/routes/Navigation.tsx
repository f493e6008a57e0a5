import { useClientSelector } from '@molaro/client/state/clientState';
import { selectIsSessionKnown } from '@molaro/client/state/sessionSlice';
import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useState } from 'react';
import { LaunchView } from '../components/common/LaunchView';
import { Screen } from '../components/common/Screen';
import { PushBridge } from '../components/notifications/PushBridge';
import { navigationTheme } from './navigationTheme';
import { RootStack } from './RootStack';
import { stateAfterSignIn } from './signInMidway';
import { useStage } from './stage';

export function Navigation() {
  const isSessionKnown = useClientSelector(selectIsSessionKnown);
  const stage = useStage();
  const [wayBack, setWayBack] = useState<InitialState>();

  if (!isSessionKnown) {
    return (
      <Screen headerless>
        <LaunchView />
      </Screen>
    );
  }

  // Each stage starts afresh, so that no screen of one user is left for the next.
  return (
    <NavigationContainer
      key={stage}
      theme={navigationTheme}
      initialState={stage === 'patient' ? wayBack : undefined}
      onStateChange={state => {
        if (stage === 'visitor') {
          setWayBack(stateAfterSignIn(state));
        }
      }}
    >
      <RootStack stage={stage} />
      <PushBridge />
    </NavigationContainer>
  );
}
