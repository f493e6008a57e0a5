import { useDentist } from '@molaro/client/queries/dentists';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '../../components/booking/MessageButton';
import { VisitTypeRow } from '../../components/booking/VisitTypeRow';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { QueryScreen } from '../../components/common/QueryView';
import { ScrollScreen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { ClinicLocationCard } from '../../components/search/ClinicLocationCard';
import { DentistSummary } from '../../components/search/DentistSummary';
import { NextFreeTimes } from '../../components/search/NextFreeTimes';
import { WorkingHoursCard } from '../../components/search/WorkingHoursCard';
import type { ScreenProps } from '../../routes/routeList';

export function DentistDetailScreen({
  route,
  navigation,
}: ScreenProps<'DentistDetail'>) {
  const { dentistId, distanceKm } = route.params;
  const { t } = useTranslation();
  const query = useDentist(dentistId);

  const footer = (
    <ButtonRow>
      <MessageButton dentistId={dentistId} />
      <Button
        icon={CalendarDays}
        label={t('booking.viewCalendar')}
        onPress={() => navigation.navigate('ChooseTime', { dentistId })}
      />
    </ButtonRow>
  );

  return (
    <QueryScreen query={query}>
      {dentist => (
        <ScrollScreen footer={footer}>
          <Card>
            <DentistSummary dentist={dentist} distanceKm={distanceKm} />
            <Divider />
            <NextFreeTimes dentist={dentist} />
          </Card>
          <ClinicLocationCard dentist={dentist} />
          {dentist.visitTypes.length > 0 && (
            <Card>
              <SectionTitle>{t('booking.visitTypes')}</SectionTitle>
              {dentist.visitTypes.map(visitType => (
                <VisitTypeRow key={visitType.id} visitType={visitType} />
              ))}
            </Card>
          )}
          {dentist.workingHours.length > 0 && (
            <WorkingHoursCard hours={dentist.workingHours} />
          )}
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
