import { useUser } from '@molaro/client/state/clientState';
import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../services/DeviceProvider';

/** Whether the user wants pushes that the phone won't show. It is checked again on returning to the app. */
export function usePushPermission() {
  const { notifications } = useDevice();
  const wantsPush = useUser()?.pushEnabled;
  const permission = useQuery({
    queryKey: ['pushPermission'],
    queryFn: notifications.hasPermission,
  });
  return {
    isMissing: wantsPush && permission.data === false,
    recheck: permission.refetch,
  };
}
