import { Anchor, Stack } from '@mantine/core';
import type { PatientDetail } from '@molaro/core/api/patients';
import { Cake, CalendarClock, CircleCheck, History, Phone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../common/Fact';
import { SectionCard } from '../common/SectionCard';
import { RecallBadge } from './RecallBadge';
import { usePatientFacts } from './usePatientFacts';

export function PatientFactsCard({ patient }: { patient: PatientDetail }) {
  const { t } = useTranslation();
  const facts = usePatientFacts(patient);
  return (
    <SectionCard title={t('patients.details')}>
      <Stack gap="sm">
        <Fact icon={Phone} label={t('common.phone')}>
          {patient.phone ? (
            <Anchor href={`tel:${patient.phone}`} inherit py="sm">
              {facts.phone}
            </Anchor>
          ) : (
            facts.phone
          )}
        </Fact>
        <Fact icon={Cake} label={t('patients.birthYear')}>
          {patient.birthYear}
        </Fact>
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
