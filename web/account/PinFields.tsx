import { Button, Divider, SimpleGrid, Text } from '@mantine/core';
import type { LocationForm } from '@molaro/client/account/profileForms';
import type { Coordinates } from '@molaro/core/distance';
import { useMutation } from '@tanstack/react-query';
import { LocateFixed } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../common/FormInput';

const LOCATION_TIMEOUT = 10_000;

function locate(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      timeout: LOCATION_TIMEOUT,
    }),
  );
}

interface Props {
  form: LocationForm;
  pin: Coordinates;
  onMove(position: Coordinates): void;
}

export function PinFields({ form, pin, onMove }: Props) {
  const { t } = useTranslation();
  const { mutate, error, isPending } = useMutation<
    GeolocationPosition,
    GeolocationPositionError
  >({
    mutationFn: locate,
    onSuccess: ({ coords }) =>
      onMove({ lat: coords.latitude, lon: coords.longitude }),
  });

  return (
    <>
      <Divider />
      <div>
        <Text fw={600} c="bright">
          {t('account.location.pin')}
        </Text>
        <Text size="sm" c="dimmed">
          {t('account.location.pinHint')}
        </Text>
      </div>
      <SimpleGrid cols={2}>
        {(['lat', 'lon'] as const).map(name => (
          <FormInput
            key={name}
            control={form.control}
            name={name}
            autoComplete="off"
            label={t(`account.location.${name}`)}
            placeholder={String(pin[name])}
          />
        ))}
      </SimpleGrid>
      <Button
        variant="outline"
        leftSection={<LocateFixed size={18} />}
        loading={isPending}
        onClick={() => mutate()}
      >
        {t('account.location.useCurrent')}
      </Button>
      {error && (
        <Text role="alert" size="sm" c="red">
          {t(
            error.code === error.PERMISSION_DENIED
              ? 'account.location.denied'
              : 'account.location.notFound',
          )}
        </Text>
      )}
    </>
  );
}
