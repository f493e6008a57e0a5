import { useFamily } from '@molaro/client/queries/family';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ChipRow } from '../common/ChipRow';
import { Field } from '../common/Field';
import { PillChip } from '../common/PillChip';

interface Props {
  /** Undefined for the account holder. */
  familyMemberId: string | undefined;
  onSelect(familyMemberId: string | undefined): void;
}

export function PersonPicker({ familyMemberId, onSelect }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  return (
    <Field label={t('booking.whoIsItFor')}>
      <ChipRow>
        <PillChip
          label={t('booking.forMe')}
          selected={familyMemberId === undefined}
          onPress={() => onSelect(undefined)}
        />
        {family.data?.map(member => (
          <PillChip
            key={member.id}
            label={member.fullName}
            selected={member.id === familyMemberId}
            onPress={() => onSelect(member.id)}
          />
        ))}
        <Button
          variant="plain"
          compact
          icon={Plus}
          label={t('booking.addRelative')}
          onPress={() => navigation.navigate('Family')}
        />
      </ChipRow>
    </Field>
  );
}
