import type { TFunction } from 'i18next';
import { Stack } from './Stack';

export function dentistScreens(t: TFunction) {
  return (
    <Stack.Group screenOptions={{ title: t('common.calendar') }}>
      {null}
    </Stack.Group>
  );
}
