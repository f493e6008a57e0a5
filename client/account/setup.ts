import type { ProfileBody } from '@molaro/core/api/accounts';
import { useState } from 'react';
import { useClient } from '../clientContext';
import { userLoaded } from '../state/sessionSlice';
import { useLanguage } from './language';
import {
  clinicSchema,
  locationSchema,
  useClinicForm,
  useHoursForm,
  useLocationForm,
  usePatientForm,
} from './profileForms';
import { useSubmission } from './useSubmission';

export const dentistSetupSteps = ['clinic', 'location', 'hours'] as const;
export type DentistSetupStep = (typeof dentistSetupSteps)[number];

function useFinishSetup() {
  const { api, store } = useClient();
  const language = useLanguage();
  // A second try, after the profile was refused, has to name the password that the first one set.
  const [currentPassword, setCurrentPassword] = useState<string>();

  // The password goes first: once the profile is saved, no form is left to show a failure.
  return async (profile: ProfileBody, password: string | null) => {
    if (password) {
      await api.account.savePassword({ password, currentPassword });
      setCurrentPassword(password);
    }
    store.dispatch(
      userLoaded(await api.account.saveProfile({ ...profile, language })),
    );
  };
}

export function usePatientSetup() {
  const finish = useFinishSetup();
  const form = usePatientForm();
  const submission = useSubmission(form, ({ password, ...details }) =>
    finish({ role: 'patient', ...details }, password),
  );
  return { form, submission };
}

/** Each step is checked as it is left. Nothing is published before the last. */
export function useDentistSetup(onPublished?: () => void) {
  const { api } = useClient();
  const finish = useFinishSetup();
  const [step, setStep] = useState<DentistSetupStep>('clinic');
  const forms = {
    clinic: useClinicForm(),
    location: useLocationForm(),
    hours: useHoursForm(),
  };

  const submissions = {
    clinic: useSubmission(forms.clinic, async () => setStep('location')),
    location: useSubmission(forms.location, async ({ address }) => {
      const places = await api.account.findPlaces(address);
      if (places.items.length > 0) {
        setStep('hours');
      } else {
        forms.location.setError(
          'address',
          { message: 'address_not_found' },
          { shouldFocus: true },
        );
      }
    }),
    hours: useSubmission(forms.hours, async hours => {
      const { phone, password, ...names } = clinicSchema.parse(
        forms.clinic.getValues(),
      );
      const location = locationSchema.parse(forms.location.getValues());
      const dentist = { ...names, ...location, ...hours };
      await finish(
        { role: 'dentist', fullName: names.displayName, phone, dentist },
        password,
      );
      onPublished?.();
    }),
  };

  return {
    step,
    forms,
    submission: submissions[step],
    goBack: () => setStep(step === 'hours' ? 'location' : 'clinic'),
  };
}
