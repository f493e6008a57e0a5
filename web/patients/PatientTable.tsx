import { Anchor, Card, Group, Table, Text } from '@mantine/core';
import type { ListedPatient } from '@molaro/core/api/patients';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { PersonAvatar } from '../common/PersonAvatar';
import { paths } from '../routes/paths';
import classes from './PatientTable.module.css';
import { RecallBadge } from './RecallBadge';
import { usePatientFacts } from './usePatientFacts';

export function PatientTable({ patients }: { patients: ListedPatient[] }) {
  const { t } = useTranslation();
  return (
    <Card padding={0}>
      <Table
        highlightOnHover
        horizontalSpacing="md"
        verticalSpacing={10}
        className={classes.table}
      >
        <Table.Thead c="dimmed">
          <Table.Tr>
            <Table.Th>{t('patients.patient')}</Table.Th>
            <Table.Th visibleFrom="xs">{t('common.phone')}</Table.Th>
            <Table.Th ta="center">{t('patients.visits')}</Table.Th>
            <Table.Th ta="center" visibleFrom="md">
              {t('statistics.noShows')}
            </Table.Th>
            <Table.Th visibleFrom="md">{t('patients.lastVisit')}</Table.Th>
            <Table.Th visibleFrom="sm">{t('patients.nextVisit')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {patients.map(patient => (
            <PatientRow key={patient.id} patient={patient} />
          ))}
        </Table.Tbody>
      </Table>
    </Card>
  );
}

function PatientRow({ patient }: { patient: ListedPatient }) {
  const { search } = useLocation();
  const facts = usePatientFacts(patient);
  return (
    <Table.Tr pos="relative">
      <Table.Td className={classes.person}>
        <Group wrap="nowrap" gap="sm">
          <PersonAvatar name={facts.name} size={40} />
          <div>
            <Anchor
              component={Link}
              to={paths.patient(patient.id)}
              state={{ listSearch: search }}
              className={classes.rowLink}
              c="bright"
              fw={600}
              underline="never"
            >
              {facts.name}
            </Anchor>
            {patient.kind !== 'registered' && (
              <Text size="xs" c="dimmed">
                {facts.kind}
              </Text>
            )}
          </div>
        </Group>
      </Table.Td>
      <Table.Td visibleFrom="xs">{facts.phone}</Table.Td>
      <Table.Td ta="center">{patient.visitCount}</Table.Td>
      <Table.Td
        ta="center"
        visibleFrom="md"
        c={patient.noShowCount > 0 ? 'red' : 'dimmed'}
      >
        {patient.noShowCount}
      </Table.Td>
      <Table.Td visibleFrom="md">{facts.lastVisit}</Table.Td>
      <Table.Td visibleFrom="sm">
        {patient.dueForRecall ? <RecallBadge /> : facts.nextVisit}
      </Table.Td>
    </Table.Tr>
  );
}
