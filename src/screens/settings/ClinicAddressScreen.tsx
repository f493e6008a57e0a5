import { useLocationSettings } from '@molaro/client/account/profileSettings';
import { LocationCards } from '../../components/account/LocationCards';
import {
  FormScreen,
  useLeaveSaved,
} from '../../components/settings/FormScreen';

export function ClinicAddressScreen() {
  const { form, submission } = useLocationSettings(useLeaveSaved());
  return (
    <FormScreen submission={submission}>
      <LocationCards form={form} />
    </FormScreen>
  );
}
