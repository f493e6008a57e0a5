import {
  ActionIcon,
  Combobox,
  Group,
  TextInput,
  useCombobox,
} from '@mantine/core';
import type { NewAppointmentForm } from '@molaro/client/calendar/useNewAppointmentForm';
import { usePatientMatches } from '@molaro/client/calendar/usePatientMatches';
import { palette } from '@molaro/client/palette';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { MAX_NAME_LENGTH } from '@molaro/core/limits';
import { Search, X } from 'lucide-react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PatientLine } from './PatientLine';

/** One of the dentist's patients, or a new name and phone. */
export function PatientFields({ booking }: { booking: NewAppointmentForm }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const combobox = useCombobox();
  const {
    form: { control, setFocus },
    patient,
    choosePatient,
  } = booking;
  const name = useController({ control, name: 'name' });
  const phone = useController({ control, name: 'walkInPhone' });
  const matches = usePatientMatches(name.field.value);

  if (patient) {
    return (
      <Group wrap="nowrap" p="xs" bdrs="md" bg={palette.inset}>
        <PatientLine patient={patient} detail="identity" />
        <ActionIcon
          aria-label={t('calendar.changePatient')}
          onClick={() => choosePatient(null)}
        >
          <X size={20} />
        </ActionIcon>
      </Group>
    );
  }

  return (
    <>
      <Combobox
        store={combobox}
        shadow="xl"
        onOptionSubmit={id => {
          combobox.closeDropdown();
          choosePatient(matches.find(match => match.id === id) ?? null);
          // The search field goes away, and from this one Enter books.
          setFocus('time');
        }}
      >
        <Combobox.Target withExpandedAttribute>
          <TextInput
            autoFocus
            data-autofocus
            role="combobox"
            label={t('patients.patient')}
            placeholder={t('calendar.patientHint')}
            leftSection={<Search size={18} />}
            maxLength={MAX_NAME_LENGTH}
            error={errorText.ofField(name.fieldState.error)}
            {...name.field}
            onInput={() => combobox.openDropdown()}
            onBlur={() => combobox.closeDropdown()}
          />
        </Combobox.Target>
        <Combobox.Dropdown hidden={matches.length === 0}>
          <Combobox.Options aria-label={t('calendar.matches')}>
            {matches.map(match => (
              <Combobox.Option key={match.id} value={match.id}>
                <PatientLine patient={match} detail="identity" />
              </Combobox.Option>
            ))}
          </Combobox.Options>
        </Combobox.Dropdown>
      </Combobox>
      <TextInput
        type="tel"
        autoComplete="off"
        label={t('calendar.walkInPhone')}
        placeholder={t('calendar.walkInPhoneHint')}
        error={errorText.ofField(phone.fieldState.error)}
        {...phone.field}
        value={phone.field.value ?? ''}
      />
    </>
  );
}
