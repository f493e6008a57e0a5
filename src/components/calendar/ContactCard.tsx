import type { Patient } from '@molaro/core/api/patients';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CallRow } from '../common/LinkRow';

export function ContactCard({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, accountId, deleted } = patient;
  if (deleted || (phone === null && accountId === null)) {
    return null;
  }
  return (
    <Card>
      {phone !== null && <CallRow phone={phone} />}
      {accountId !== null && (
        <Button
          compact
          variant="outlined"
          icon={MessageCircle}
          label={t('common.message')}
          onPress={() =>
            navigation.navigate('OpenChat', { counterpartId: accountId })
          }
        />
      )}
    </Card>
  );
}
