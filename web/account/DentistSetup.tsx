import { Button, Progress, Text, Title } from '@mantine/core';
import {
  dentistSetupSteps,
  useDentistSetup,
} from '@molaro/client/account/setup';
import { useTranslation } from 'react-i18next';
import { ClinicFields } from './ClinicFields';
import { Form } from './Form';
import { FormPasswordInput } from './FormInput';
import { HoursFields } from './HoursFields';
import { LocationFields } from './LocationFields';
import { SubmitButton } from './SubmitButton';

// A keyboard or a screen reader starts each step at its heading.
const focusOnMount = (heading: HTMLElement | null) => heading?.focus();

export function DentistSetup({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  const { step, forms, submission, goBack } = useDentistSetup();
  const number = dentistSetupSteps.indexOf(step) + 1;
  const total = dentistSetupSteps.length;

  return (
    <Form key={step} onSubmit={submission.submit}>
      <Progress aria-hidden size="sm" value={(100 * number) / total} />
      <div>
        <Text size="sm" c="dimmed">
          {t('account.setup.step', { number, total })}
        </Text>
        <Title
          order={1}
          ref={focusOnMount}
          tabIndex={-1}
          className="mantine-focus-never"
        >
          {t(`account.setup.steps.${step}`)}
        </Title>
      </div>
      {step === 'clinic' && (
        <>
          <ClinicFields form={forms.clinic} />
          <FormPasswordInput
            control={forms.clinic.control}
            name="password"
            autoComplete="new-password"
            label={t('account.setup.password')}
            description={t('account.setup.passwordHint')}
          />
        </>
      )}
      {step === 'location' && <LocationFields form={forms.location} />}
      {step === 'hours' && <HoursFields form={forms.hours} />}
      <SubmitButton submission={submission}>
        {t(step === 'hours' ? 'common.save' : 'account.setup.continue')}
      </SubmitButton>
      <Button variant="subtle" onClick={step === 'clinic' ? onBack : goBack}>
        {t('common.back')}
      </Button>
    </Form>
  );
}
