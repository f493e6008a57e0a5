import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import type { Appointment } from '@molaro/core/api/appointments';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { PersonRow } from '../common/PersonRow';

interface Props {
  dentist: Appointment['dentist'];
  showsChevron: boolean;
}

export function DentistRow({ dentist, showsChevron }: Props) {
  const formats = useFormats();
  return (
    <PersonRow
      name={formats.personName(dentist.displayName, dentist.deleted)}
      detail={dentist.clinicName}
      trailing={
        showsChevron && <ChevronRight size={22} color={palette.action} />
      }
    />
  );
}
