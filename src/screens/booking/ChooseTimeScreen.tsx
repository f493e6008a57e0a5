import { useFormats } from '@molaro/client/formats/useFormats';
import { useDentist } from '@molaro/client/queries/dentists';
import type { DentistDetail } from '@molaro/core/api/dentists';
import { DayTimesCard } from '../../components/booking/DayTimesCard';
import { MoveNotice } from '../../components/booking/MoveNotice';
import { NoTimesCard } from '../../components/booking/NoTimesCard';
import { plannedVisitOf } from '../../components/booking/plannedVisit';
import { useBookingWeek } from '../../components/booking/useBookingWeek';
import { VisitTypePicker } from '../../components/booking/VisitTypePicker';
import { Card } from '../../components/common/Card';
import { PersonRow } from '../../components/common/PersonRow';
import { QueryScreen, QueryView } from '../../components/common/QueryView';
import { ScrollScreen } from '../../components/common/Screen';
import { WeekStrip } from '../../components/common/WeekStrip';
import type { ScreenProps } from '../../routes/routeList';
import { useOpenAsPatient } from '../../routes/signInMidway';

type Props = ScreenProps<'ChooseTime'>;

export function ChooseTimeScreen(props: Props) {
  const query = useDentist(props.route.params.dentistId);
  return (
    <QueryScreen query={query}>
      {dentist => <FreeTimes dentist={dentist} {...props} />}
    </QueryScreen>
  );
}

function FreeTimes({
  dentist,
  route,
  navigation,
}: Props & { dentist: DentistDetail }) {
  const { date: pickedDate, ...choices } = route.params;
  const formats = useFormats();
  const openAsPatient = useOpenAsPatient();
  const visit = plannedVisitOf(dentist, choices);
  const week = useBookingWeek(dentist, visit, pickedDate);
  const slots = week.slotsOn(week.date);

  function pickDate(date: string) {
    week.showWeekOf(date);
    navigation.setParams({ date });
  }

  function chooseTime(startAt: string) {
    pickDate(week.date);
    openAsPatient({ name: 'RequestForm', params: { ...choices, startAt } });
  }

  return (
    <ScrollScreen>
      <Card>
        <PersonRow
          name={dentist.displayName}
          detail={`${dentist.clinicName} · ${formats.duration(visit.minutes)}`}
        />
        {choices.replaces ? (
          <MoveNotice
            currentStartAt={choices.replaces.startAt}
            timezone={dentist.timezone}
          />
        ) : (
          <VisitTypePicker
            dentist={dentist}
            selected={visit.visitType}
            onSelect={visitTypeId => navigation.setParams({ visitTypeId })}
          />
        )}
      </Card>
      <WeekStrip
        from={week.monday}
        selected={week.date}
        onSelect={pickDate}
        onPrevious={week.showPrevious}
        onNext={week.showNext}
        isQuiet={date => week.slotsOn(date).length === 0}
      />
      <QueryView query={week.query} compact>
        {() =>
          slots.length > 0 ? (
            <DayTimesCard
              slots={slots}
              timezone={dentist.timezone}
              onChoose={chooseTime}
            />
          ) : (
            <NoTimesCard
              dentist={dentist}
              query={{ ...visit.slotsQuery, from: week.date }}
              onJump={pickDate}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
