import { Center, Loader } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function PageLoader() {
  const { t } = useTranslation();
  return (
    <Center flex={1} role="progressbar" aria-label={t('common.loading')}>
      <Loader />
    </Center>
  );
}
