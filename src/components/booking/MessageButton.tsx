import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useOpenAsPatient } from '../../routes/signInMidway';
import { Button } from '../common/Button';

interface Props {
  dentistId: string;
  compact?: boolean;
  onOpen?(): void;
}

export function MessageButton({ dentistId, compact, onOpen }: Props) {
  const { t } = useTranslation();
  const openAsPatient = useOpenAsPatient();
  return (
    <Button
      variant="outlined"
      compact={compact}
      icon={MessageCircle}
      label={t('common.message')}
      onPress={() => {
        onOpen?.();
        openAsPatient({
          name: 'OpenChat',
          params: { counterpartId: dentistId },
        });
      }}
    />
  );
}
