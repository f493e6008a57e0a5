import { Button, Group } from '@mantine/core';
import { readablePhone } from '@molaro/client/formats/phoneNumber';
import type { Patient } from '@molaro/core/api/patients';
import { History, MessageCircle, Phone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { paths } from '../routes/paths';

const look = { variant: 'light', size: 'sm', px: 'sm', flex: 'auto' };

export function PatientLinks({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { id, phone, accountId, deleted } = patient;
  return (
    <Group gap="xs">
      {phone && (
        <Button
          {...look}
          component="a"
          href={`tel:${phone}`}
          leftSection={<Phone size={18} />}
        >
          {readablePhone(phone)}
        </Button>
      )}
      {accountId && !deleted && (
        <Button
          {...look}
          component={Link}
          to={paths.conversationWith(accountId)}
          leftSection={<MessageCircle size={18} />}
        >
          {t('common.message')}
        </Button>
      )}
      <Button
        {...look}
        component={Link}
        to={paths.patient(id)}
        leftSection={<History size={18} />}
      >
        {t('calendar.patientHistory')}
      </Button>
    </Group>
  );
}
