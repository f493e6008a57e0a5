import type { TFunction } from 'i18next';
import { Stack } from './Stack';

export function chatScreens(t: TFunction) {
  return (
    <Stack.Group screenOptions={{ title: t('common.messages') }}>
      {null}
    </Stack.Group>
  );
}
