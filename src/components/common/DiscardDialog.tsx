import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface Props {
  onKeep(): void;
  onDiscard(): void;
}

export function DiscardDialog({ onKeep, onDiscard }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      danger
      icon={PencilOff}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      closeLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onClose={onKeep}
      onConfirm={onDiscard}
    />
  );
}
