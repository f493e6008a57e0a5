import { placesQuery, type Place } from '@molaro/core/api/places';
import type { Coordinates } from '@molaro/core/distance';
import { foldText } from '@molaro/core/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useClient } from '../clientContext';
import { usePausedText } from '../usePausedText';
import { pinSchema, type LocationForm } from './profileForms';

/** About a metre. */
const COORDINATE_DIGITS = 5;

/** The places that fit the address, best first. */
function useMatchingPlaces(typed: string): Place[] {
  const { api } = useClient();
  const address = usePausedText(typed);

  const enabled = placesQuery.safeParse({ address }).success;
  const { data } = useQuery({
    queryKey: ['places', address],
    queryFn: () => api.account.findPlaces(address),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return enabled && data ? data.items : [];
}

/** The address leads to a place, and the place to a pin that the dentist can move. */
export function useClinicLocation(form: LocationForm) {
  const [address, placeId, lat, lon] = useWatch({
    control: form.control,
    name: ['address', 'placeId', 'lat', 'lon'],
  });
  const places = useMatchingPlaces(address);
  const place = placeId ? places.find(({ id }) => id === placeId) : places[0];
  const typed = pinSchema.safeParse({ lat, lon }).data;
  const ownPin =
    typed?.lat !== undefined && typed.lon !== undefined
      ? { lat: typed.lat, lon: typed.lon }
      : undefined;

  function set(name: 'address' | 'placeId' | 'lat' | 'lon', text = '') {
    form.setValue(name, text, {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    });
  }

  return {
    places,
    place,
    pin: ownPin ?? (place && { lat: place.lat, lon: place.lon }),
    /** The saved place and pin belong to the saved address only. */
    changeAddress(text: string) {
      const saved = form.formState.defaultValues;
      const kept =
        foldText(text) === foldText(saved?.address ?? '') ? saved : undefined;
      set('address', text);
      set('placeId', kept?.placeId);
      set('lat', kept?.lat);
      set('lon', kept?.lon);
    },
    choosePlace(id: string) {
      if (id !== place?.id) {
        set('placeId', id);
        set('lat', '');
        set('lon', '');
      }
    },
    movePin(position: Coordinates) {
      set('lat', position.lat.toFixed(COORDINATE_DIGITS));
      set('lon', position.lon.toFixed(COORDINATE_DIGITS));
    },
  };
}
