import { useLocationSettings } from '@molaro/client/account/profileSettings';
import { LocationCards } from '../../components/account/LocationCards';
import { FormScreen } from '../../components/settings/FormScreen';
import { useLeaveSaved } from '../../components/settings/useLeaveSaved';

export function ClinicAddressScreen() {
  const { form, submission } = useLocationSettings(useLeaveSaved());
  return (
    <FormScreen submission={submission}>
      <LocationCards form={form} />
    </FormScreen>
  );
}
