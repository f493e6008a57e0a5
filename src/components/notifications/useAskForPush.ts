import { useUser } from '@molaro/client/state/clientState';
import { useDevice } from '../../services/DeviceProvider';

const ASKED_KEY = 'askedForPush';

/** Gives a function to call when the user starts waiting for an answer. It asks once per install. */
export function useAskForPush(): () => void {
  const { notifications, storage, crashReports } = useDevice();
  const wantsPush = useUser()?.pushEnabled;

  async function ask() {
    // Android would prompt again after a first refusal.
    if (wantsPush && !(await storage.getItem(ASKED_KEY))) {
      await storage.setItem(ASKED_KEY, 'yes');
      await notifications.requestPermission();
    }
  }

  return () => ask().catch(crashReports.report);
}
