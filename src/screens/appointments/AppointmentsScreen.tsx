import { useAppointments } from '@molaro/client/queries/appointments';
import { useOpenOffers } from '@molaro/client/queries/offers';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { OpenOffers } from '../../components/appointments/OpenOffers';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { TopTabs } from '../../components/common/TopTabs';
import type { PatientTabRoutes } from '../../routes/routeList';

const EMPTY_TITLES = {
  upcoming: 'booking.noUpcoming',
  history: 'booking.noHistory',
} as const;

export function AppointmentsScreen({
  route,
  navigation,
}: BottomTabScreenProps<PatientTabRoutes, 'Appointments'>) {
  const { t } = useTranslation();
  const view = route.params?.view ?? 'upcoming';
  // Both load at once, so that both are there to read offline.
  const lists = {
    upcoming: useAppointments({ view: 'upcoming' }),
    history: useAppointments({ view: 'history' }),
  };
  const hasBooked = Object.values(lists).some(list => list.data?.length);
  const earlier = useOpenOffers();
  const showsOffers =
    view === 'upcoming' &&
    (earlier.offers.length > 0 || earlier.answering.isError);

  return (
    <Screen>
      <TopTabs
        tabs={[
          { value: 'upcoming', label: t('booking.upcoming') },
          { value: 'history', label: t('booking.history') },
        ]}
        selected={view}
        onSelect={chosen => navigation.setParams({ view: chosen })}
      />
      <PagedList
        key={view}
        query={lists[view]}
        header={showsOffers ? <OpenOffers {...earlier} /> : null}
        renderItem={appointment => (
          <AppointmentCard appointment={appointment} />
        )}
        empty={
          <EmptyState
            drawing="calendar"
            title={t(hasBooked ? EMPTY_TITLES[view] : 'booking.noAppointments')}
            action={{
              label: t('booking.findDentist'),
              onPress: () => navigation.navigate('Search'),
            }}
          />
        }
      />
    </Screen>
  );
}
