import type { LocationForm } from '@molaro/client/account/profileForms';
import { useClinicLocation } from '@molaro/client/account/useClinicLocation';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { RadioRow } from '../common/RadioRow';
import { TextField } from '../common/TextField';
import { PinCard } from './PinCard';

export function LocationCards({ form }: { form: LocationForm }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { places, place, pin, changeAddress, choosePlace, movePin } =
    useClinicLocation(form);

  return (
    <>
      <Card>
        <Controller
          control={form.control}
          name="address"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('account.location.address')}
              hint={t('account.location.addressHint')}
              error={errorText.ofField(fieldState.error)}
              value={field.value}
              onChangeText={changeAddress}
              autoComplete="street-address"
              autoCapitalize="words"
            />
          )}
        />
        {places.length > 0 && (
          <Field
            label={t(
              places.length > 1
                ? 'account.location.whichPlace'
                : 'account.location.place',
            )}
          >
            {places.map(({ id, label }) => (
              <RadioRow
                key={id}
                label={label}
                checked={id === place?.id}
                onPress={() => choosePlace(id)}
              />
            ))}
          </Field>
        )}
      </Card>
      {pin && <PinCard form={form} pin={pin} onMove={movePin} />}
    </>
  );
}
