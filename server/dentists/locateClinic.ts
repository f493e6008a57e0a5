import type { DentistProfileBody } from '@molaro/core/api/accounts';
import type { Coordinates } from '@molaro/core/distance';
import { foldText } from '@molaro/core/text';
import { findPlaceById, findPlaces } from '../places/gazetteer';
import { badField, Refusal } from '../Refusal';

interface ClinicLocation extends Coordinates {
  placeId: string;
  timezone: string;
}

type SavedLocation = ClinicLocation & { address: string };

/** The pin stays until the address changes or the dentist moves it. */
export function locateClinic(
  { address, placeId, lat, lon }: DentistProfileBody,
  saved?: SavedLocation,
): ClinicLocation {
  const isSamePlace =
    saved &&
    foldText(address) === foldText(saved.address) &&
    (placeId ?? saved.placeId) === saved.placeId;
  const place = isSamePlace ? saved : matchPlace(address, placeId, saved);

  // A form that sends the whole profile back repeats the old pin, which is wrong in another town.
  const isLeftOverPin =
    saved &&
    lat === saved.lat &&
    lon === saved.lon &&
    place.placeId !== saved.placeId;
  const pin =
    lat === undefined || lon === undefined || isLeftOverPin
      ? place
      : { lat, lon };
  return {
    placeId: place.placeId,
    timezone: place.timezone,
    lat: pin.lat,
    lon: pin.lon,
  };
}

function matchPlace(
  address: string,
  sentId: string | undefined,
  saved?: SavedLocation,
): ClinicLocation {
  const candidates = findPlaces(address);
  // Such a form repeats the old place too, which counts only while it fits the address.
  const isLeftOver =
    sentId === saved?.placeId && !candidates.some(({ id }) => id === sentId);
  const placeId = isLeftOver ? undefined : sentId;
  const place = placeId ? findPlaceById(placeId) : candidates[0];
  if (place) {
    return { ...place, placeId: place.id };
  }
  throw placeId
    ? badField('dentist.placeId', 'invalid')
    : new Refusal('address_not_found', {
        fields: { 'dentist.address': 'address_not_found' },
      });
}
