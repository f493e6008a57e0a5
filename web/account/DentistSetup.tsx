import { Button, Progress, Text, Title } from '@mantine/core';
import {
  dentistSetupSteps,
  type useDentistSetup,
} from '@molaro/client/account/setup';
import { useTranslation } from 'react-i18next';
import { Form } from '../common/Form';
import { SubmitButton } from '../common/SubmitButton';
import { ClinicFields } from './ClinicFields';
import { HoursFields } from './HoursFields';
import { LocationFields } from './LocationFields';
import { FirstPasswordInput } from './ProfileInputs';

// A keyboard or a screen reader starts each step at its heading.
const focusOnMount = (heading: HTMLElement | null) => heading?.focus();

interface Props {
  setup: ReturnType<typeof useDentistSetup>;
  onBack(): void;
}

export function DentistSetup({ setup, onBack }: Props) {
  const { t } = useTranslation();
  const { step, forms, submission, goBack } = setup;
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
          <FirstPasswordInput control={forms.clinic.control} name="password" />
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
