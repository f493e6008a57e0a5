import { Radio, Stack } from '@mantine/core';
import type { LocationForm } from '@molaro/client/account/profileForms';
import { useClinicLocation } from '@molaro/client/account/useClinicLocation';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../common/FormInput';
import { PinFields } from './PinFields';

export function LocationFields({ form }: { form: LocationForm }) {
  const { t } = useTranslation();
  const { places, place, pin, changeAddress, choosePlace, movePin } =
    useClinicLocation(form);
  return (
    <>
      <FormInput
        control={form.control}
        name="address"
        autoComplete="street-address"
        label={t('account.location.address')}
        description={t('account.location.addressHint')}
        onChange={event => changeAddress(event.target.value)}
      />
      {places.length > 0 && (
        <Radio.Group
          label={t(
            places.length > 1
              ? 'account.location.whichPlace'
              : 'account.location.place',
          )}
          value={place?.id ?? null}
          onChange={choosePlace}
          size="md"
        >
          <Stack mt="xs">
            {places.map(({ id, label }) => (
              <Radio key={id} value={id} label={label} />
            ))}
          </Stack>
        </Radio.Group>
      )}
      {pin && <PinFields form={form} pin={pin} onMove={movePin} />}
    </>
  );
}
