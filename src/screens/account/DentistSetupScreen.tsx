import { useDentistSetup } from '@molaro/client/account/setup';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ClinicFields } from '../../components/account/ClinicFields';
import { FirstPasswordField } from '../../components/account/FirstPasswordField';
import {
  HoursCards,
  HoursProblemNotice,
} from '../../components/account/HoursCards';
import { LocationCards } from '../../components/account/LocationCards';
import { SetupProgress } from '../../components/account/SetupProgress';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Card } from '../../components/common/Card';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { ScrollScreen } from '../../components/common/Screen';
import { useAskForPush } from '../../components/notifications/useAskForPush';

export function DentistSetupScreen() {
  const { t } = useTranslation();
  const { step, forms, submission, goBack } = useDentistSetup(useAskForPush());

  // The arrow, a swipe and Android's back button all go one step back.
  usePreventRemove(step !== 'clinic', goBack);

  const footer = (
    <>
      {step === 'hours' && <HoursProblemNotice form={forms.hours} />}
      <SubmitButton
        submission={submission}
        label={t(step === 'hours' ? 'common.save' : 'account.setup.continue')}
      />
    </>
  );

  // The key starts each step scrolled to its top.
  return (
    <ScrollScreen key={step} footer={footer}>
      <SetupProgress step={step} />
      {step === 'clinic' && (
        <Card>
          <ClinicFields form={forms.clinic} />
          <FirstPasswordField control={forms.clinic.control} name="password" />
          <LeaveGuard hasChanges={submission.hasChanges} />
        </Card>
      )}
      {step === 'location' && <LocationCards form={forms.location} />}
      {step === 'hours' && <HoursCards form={forms.hours} />}
    </ScrollScreen>
  );
}
