import {
  useClinicSettings,
  usePatientSettings,
} from '@molaro/client/account/profileSettings';
import { useAccount } from '@molaro/client/account/signedIn';
import { ClinicFields } from '../../components/account/ClinicFields';
import { PatientFields } from '../../components/account/PatientFields';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/settings/FormScreen';
import { useLeaveSaved } from '../../components/settings/useLeaveSaved';

export function EditProfileScreen() {
  return useAccount().role === 'dentist' ? (
    <DentistProfileScreen />
  ) : (
    <PatientProfileScreen />
  );
}

function PatientProfileScreen() {
  const { form, submission } = usePatientSettings(useLeaveSaved());
  return (
    <FormScreen submission={submission}>
      <Card>
        <PatientFields form={form} />
      </Card>
    </FormScreen>
  );
}

function DentistProfileScreen() {
  const { form, submission } = useClinicSettings(useLeaveSaved());
  return (
    <FormScreen submission={submission}>
      <Card>
        <ClinicFields form={form} />
      </Card>
    </FormScreen>
  );
}
