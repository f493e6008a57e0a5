import { useDecisions } from '@molaro/client/calendar/decisions';
import { useToast } from '../common/Toast';
import { useAskForPush } from '../notifications/useAskForPush';

/** Just after accepting a request is when a dentist sees the use of being told about the next. */
export function usePhoneDecisions() {
  const toast = useToast();
  const askForPush = useAskForPush();
  return useDecisions(message => {
    toast(message);
    askForPush();
  });
}
