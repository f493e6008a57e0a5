import { Button } from '@mantine/core';
import { failedWith } from '@molaro/client/connection/ApiError';
import { usePatient } from '@molaro/client/queries/patients';
import { UserX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { QueryView } from '../common/QueryView';
import { SectionCard } from '../common/SectionCard';
import { StatusCountList } from '../common/StatusCountList';
import { paths } from '../routes/paths';
import { AppointmentHistory } from './AppointmentHistory';
import { PatientFactsCard } from './PatientFactsCard';
import { PatientHeader } from './PatientHeader';
import classes from './PatientPage.module.css';

export function PatientPage() {
  const { t } = useTranslation();
  const { patientId = '' } = useParams();
  // The tab's title stays in the browser's history on a shared desk, so it names nobody.
  return (
    <Page title={t('patients.patient')}>
      <PatientRecord patientId={patientId} />
    </Page>
  );
}

function PatientRecord({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const query = usePatient(patientId);

  if (
    failedWith(query.error, 'not_found') ||
    failedWith(query.error, 'malformed')
  ) {
    return (
      <EmptyState icon={UserX} title={t('patients.notFound')}>
        <Button component={Link} to={paths.patients}>
          {t('patients.showAll')}
        </Button>
      </EmptyState>
    );
  }
  return (
    <QueryView query={query}>
      {patient => (
        <>
          <PatientHeader patient={patient} />
          <div className={classes.record}>
            <div className={classes.summary}>
              <PatientFactsCard patient={patient} />
              <SectionCard title={t('statistics.byStatus')}>
                <StatusCountList counts={patient.counts} />
              </SectionCard>
            </div>
            <AppointmentHistory patientId={patient.id} />
          </div>
        </>
      )}
    </QueryView>
  );
}
