import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import type { NewAppointmentForm } from '@molaro/client/calendar/useNewAppointmentForm';
import { usePatientMatches } from '@molaro/client/calendar/usePatientMatches';
import type { Patient } from '@molaro/core/api/patients';
import { MAX_NAME_LENGTH } from '@molaro/core/limits';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PhoneField } from '../account/PhoneField';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { PersonRow } from '../common/PersonRow';
import { Touchable } from '../common/Touchable';

/** One of the dentist's patients, or a new name and phone. */
export function PatientFields({ booking }: { booking: NewAppointmentForm }) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const { patient, choosePatient } = booking;
  const { control } = booking.form;
  const matches = usePatientMatches(useWatch({ control, name: 'name' }));

  function choose(match: Patient) {
    Keyboard.dismiss();
    choosePatient(match);
  }

  if (patient) {
    return (
      <PersonRow
        name={words.name(patient)}
        detail={words.identity(patient)}
        trailing={
          <IconButton
            icon={X}
            label={t('calendar.changePatient')}
            onPress={() => choosePatient(null)}
          />
        }
      />
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('patients.patient')}
        hint={t(
          matches.length > 0 ? 'calendar.matches' : 'calendar.patientHint',
        )}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {matches.map(match => (
        <Touchable key={match.id} onPress={() => choose(match)}>
          <PersonRow name={words.name(match)} detail={words.identity(match)} />
        </Touchable>
      ))}
      <PhoneField
        control={control}
        name="walkInPhone"
        label={t('calendar.walkInPhone')}
        hint={t('calendar.walkInPhoneHint')}

        autoComplete="off"
      />
    </>
  );
}
