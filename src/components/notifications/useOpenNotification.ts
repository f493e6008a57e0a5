import {
  targetOf,
  type LinkTarget,
} from '@molaro/client/notifications/linkTarget';
import { useMarkNotificationRead } from '@molaro/client/notifications/notificationList';
import { useUser } from '@molaro/client/state/clientState';
import type { Push } from '@molaro/core/api/socketEvents';
import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootRoutes } from '../../routes/routeList';

/** A screen of its own, so that a note being typed about another record stays with that record. */
function push<Name extends keyof RootRoutes>(
  name: Name,
  params: RootRoutes[Name],
) {
  return StackActions.push(name, params);
}

function actionFor(target: LinkTarget, isDentist: boolean) {
  switch (target.opens) {
    case 'conversation':
      return CommonActions.navigate('Chat', {
        conversationId: target.conversationId,
      });
    case 'appointment':
      return push(isDentist ? 'DentistAppointment' : 'PatientAppointment', {
        appointmentId: target.appointmentId,
      });
    case 'freeTimes':
      return push('ChooseTime', {
        dentistId: target.dentistId,
        familyMemberId: target.familyMemberId,
      });
  }
}

/** Gives a function that opens a notification's record and marks the notification read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const isDentist = useUser()?.role === 'dentist';
  const { mutate: markRead } = useMarkNotificationRead();

  return useCallback(
    ({ notificationId, ...link }: Push['data']) => {
      const target = targetOf(link);
      if (target) {
        navigation.dispatch(actionFor(target, isDentist));
      }
      if (notificationId) {
        markRead(notificationId);
      }
    },
    [navigation, isDentist, markRead],
  );
}
