import { Button, SegmentedControl } from '@mantine/core';
import { usePatients } from '@molaro/client/queries/patients';
import { useUser } from '@molaro/client/state/clientState';
import { usePausedText } from '@molaro/client/usePausedText';
import { CalendarCheck, Search, Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { OpenCalendarButton } from '../common/OpenCalendarButton';
import { Page } from '../common/Page';
import { PagedView } from '../common/PagedView';
import { PageHeader } from '../common/PageHeader';
import { useAddressState } from '../routes/useAddressState';
import { PatientSearchField } from './PatientSearchField';
import { PatientTable } from './PatientTable';

export function PatientsPage() {
  const { t } = useTranslation();
  const [{ q = '', show }, change] = useAddressState();
  const hasRecall = Boolean(useUser()?.dentist?.recallMonths);
  const due = hasRecall && show === 'due';
  const search = usePausedText(q);
  const patients = usePatients({ q: search, due });

  const filters = (
    <>
      {hasRecall && (
        <SegmentedControl
          aria-label={t('patients.title')}
          value={due ? 'due' : 'all'}
          onChange={value => change({ show: value })}
          data={[
            { value: 'all', label: t('patients.all') },
            { value: 'due', label: t('patients.due') },
          ]}
        />
      )}
      <PatientSearchField value={q} onChange={value => change({ q: value })} />
    </>
  );

  const cause = search ? 'noMatch' : 'nobodyDue';
  const nobodyFound = (
    <EmptyState
      role="status"
      icon={search ? Search : CalendarCheck}
      title={t(`patients.${cause}.title`)}
      hint={t(`patients.${cause}.hint`)}
    >
      <Button variant="outline" onClick={() => change({ q: '', show: '' })}>
        {t('patients.showAll')}
      </Button>
    </EmptyState>
  );
  const nobodyYet = (
    <EmptyState
      icon={Users}
      title={t('patients.empty.title')}
      hint={t('patients.empty.hint')}
    >
      <OpenCalendarButton />
    </EmptyState>
  );
  const empty = search || due ? nobodyFound : nobodyYet;

  return (
    <Page title={t('patients.title')}>
      <PageHeader title={t('patients.title')} actions={filters} />
      <PagedView query={patients} empty={empty}>
        {items => <PatientTable patients={items} />}
      </PagedView>
    </Page>
  );
}
