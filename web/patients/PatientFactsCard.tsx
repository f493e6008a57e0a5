import { Anchor, Group, Stack, Text } from '@mantine/core';
import { palette } from '@molaro/client/palette';
import type { PatientDetail } from '@molaro/core/api/patients';
import {
  Cake,
  CalendarClock,
  CircleCheck,
  History,
  Phone,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../common/SectionCard';
import { RecallBadge } from './RecallBadge';
import { usePatientFacts } from './usePatientFacts';

export function PatientFactsCard({ patient }: { patient: PatientDetail }) {
  const { t } = useTranslation();
  const facts = usePatientFacts(patient);
  return (
    <SectionCard title={t('patients.details')}>
      <Stack component="dl" gap="sm" m={0}>
        <Fact icon={Phone} label={t('common.phone')}>
          {patient.phone ? (
            <Anchor href={`tel:${patient.phone}`} inherit py="sm">
              {facts.phone}
            </Anchor>
          ) : (
            facts.phone
          )}
        </Fact>
        {patient.birthYear && (
          <Fact icon={Cake} label={t('patients.birthYear')}>
            {patient.birthYear}
          </Fact>
        )}
        <Fact icon={CircleCheck} label={t('patients.visits')}>
          {patient.visitCount}
        </Fact>
        <Fact icon={History} label={t('patients.lastVisit')}>
          {facts.lastVisit}
        </Fact>
        <Fact icon={CalendarClock} label={t('patients.nextVisit')}>
          {patient.dueForRecall ? <RecallBadge /> : facts.nextVisit}
        </Fact>
      </Stack>
    </SectionCard>
  );
}

interface FactProps {
  icon: LucideIcon;
  label: string;
  children: ReactNode;
}

function Fact({ icon: Icon, label, children }: FactProps) {
  return (
    <Group justify="space-between" gap="xs">
      <Group component="dt" gap="xs" fz="sm" c="dimmed">
        <Icon size={18} color={palette.action} />
        {label}
      </Group>
      <Text component="dd" size="sm" fw={500} c="bright">
        {children}
      </Text>
    </Group>
  );
}
