import { Group, Text } from '@mantine/core';
import {
  useClinicSettings,
  useHoursSettings,
  useLocationSettings,
} from '@molaro/client/account/profileSettings';
import { palette } from '@molaro/client/palette';
import { useTranslation } from 'react-i18next';
import { ClinicFields } from '../account/ClinicFields';
import { HoursFields } from '../account/HoursFields';
import { LanguageSwitch } from '../account/LanguageSwitch';
import { LocationFields } from '../account/LocationFields';
import { SectionCard } from '../common/SectionCard';
import { FormCard } from './FormCard';

interface Props {
  onSaved(): void;
}

export function ProfileSection({ onSaved }: Props) {
  const { t } = useTranslation();
  const { form, submission } = useClinicSettings(onSaved);
  return (
    <>
      <FormCard title={t('account.profile.title')} submission={submission}>
        <ClinicFields form={form} />
      </FormCard>
      <SectionCard title={t('account.language.title')}>
        <Group justify="space-between">
          <Text c="dimmed">{t('account.settings.languageHint')}</Text>
          <LanguageSwitch bg={palette.inset} />
        </Group>
      </SectionCard>
    </>
  );
}

export function AddressSection({ onSaved }: Props) {
  const { t } = useTranslation();
  const { form, submission } = useLocationSettings(onSaved);
  return (
    <FormCard title={t('account.location.title')} submission={submission}>
      <LocationFields form={form} />
    </FormCard>
  );
}

export function HoursSection({ onSaved }: Props) {
  const { t } = useTranslation();
  const { form, submission } = useHoursSettings(onSaved);
  return (
    <FormCard title={t('account.hours.title')} submission={submission}>
      <HoursFields form={form} />
      <Text size="sm" c="dimmed">
        {t('account.hours.keepsAppointments')}
      </Text>
    </FormCard>
  );
}
