import type { Coordinates } from '@molaro/core/distance';
import { useMutation } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../../services/DeviceProvider';
import { searchChanged, selectSearch } from '../../shared/redux/searchSlice';

export type NearMe = ReturnType<typeof useNearMe>;

export function useNearMe() {
  const { location } = useDevice();
  const dispatch = useDispatch();
  const { position } = useSelector(selectSearch);
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: () => location.locate(),
  });

  function searchAround(centre: Coordinates | undefined) {
    dispatch(searchChanged({ position: centre }));
  }

  return {
    isOn: isPending || position !== undefined,
    isLocating: isPending,
    position,
    failure: data?.status === 'found' ? undefined : data?.status,
    turnOn() {
      mutate(undefined, {
        onSuccess: result =>
          searchAround(result.status === 'found' ? result.position : undefined),
      });
    },
    turnOff() {
      // Also drops a position that is still being looked for.
      reset();
      searchAround(undefined);
    },
  };
}
