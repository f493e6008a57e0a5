import { ActionIcon, Box, Button, Group, Text, Title } from '@mantine/core';
import type { PatientDetail } from '@molaro/core/api/patients';
import { ArrowLeft, MessageCircle, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { paths } from '../routes/paths';
import { usePatientFacts } from './usePatientFacts';

export function PatientHeader({ patient }: { patient: PatientDetail }) {
  const { t } = useTranslation();
  const facts = usePatientFacts(patient);
  const listSearch: string | undefined = useLocation().state?.listSearch;

  return (
    <Group gap="sm">
      <ActionIcon
        component={Link}
        to={{ pathname: paths.patients, search: listSearch }}
        aria-label={t('patients.backToList')}
        variant="white"
        radius="xl"
      >
        <ArrowLeft size={20} />
      </ActionIcon>
      <Box flex="1 1 14rem" miw={0}>
        <Title order={1} lh={1.25}>
          {facts.name}
        </Title>
        <Text size="sm" c="dimmed">
          {facts.kind}
        </Text>
      </Box>
      {!patient.deleted && (
        <Group gap="sm">
          {patient.accountId && (
            <Button
              component={Link}
              to={paths.conversationWith(patient.accountId)}
              variant="outline"
              leftSection={<MessageCircle size={18} />}
            >
              {t('common.message')}
            </Button>
          )}
          <Button
            component={Link}
            to={paths.newAppointmentFor(patient.id)}
            leftSection={<Plus size={18} />}
          >
            {t('patients.book')}
          </Button>
        </Group>
      )}
    </Group>
  );
}
