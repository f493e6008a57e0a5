import { useAppointments } from '@molaro/client/queries/appointments';
import { CalendarDays } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { PagedView } from '../common/PagedView';
import { SectionCard } from '../common/SectionCard';
import { HistoryEntry } from './HistoryEntry';

export function AppointmentHistory({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const appointments = useAppointments({ patientId, order: 'newest' });
  return (
    <SectionCard title={t('common.appointments')}>
      <PagedView
        query={appointments}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t('patients.noAppointments')}
          />
        }
      >
        {items =>
          items.map(item => <HistoryEntry key={item.id} appointment={item} />)
        }
      </PagedView>
    </SectionCard>
  );
}
