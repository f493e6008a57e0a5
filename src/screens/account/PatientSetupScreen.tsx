import { usePatientSetup } from '@molaro/client/account/setup';
import { FirstPasswordField } from '../../components/account/FirstPasswordField';
import { PatientFields } from '../../components/account/PatientFields';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/settings/FormScreen';

export function PatientSetupScreen() {
  const { form, submission } = usePatientSetup();
  return (
    <FormScreen submission={submission}>
      <Card>
        <PatientFields form={form} />
        <FirstPasswordField control={form.control} name="password" />
      </Card>
    </FormScreen>
  );
}
