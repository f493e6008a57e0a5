import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../services/DeviceProvider';

export type NearMe = ReturnType<typeof useNearMe>;

export function useNearMe() {
  const { location } = useDevice();
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: () => location.locate(),
  });
  return {
    isOn: isPending || data?.status === 'found',
    isLocating: isPending,
    position: data?.status === 'found' ? data.position : undefined,
    failure: data?.status === 'found' ? undefined : data?.status,
    turnOn: () => mutate(),
    turnOff: reset,
  };
}
