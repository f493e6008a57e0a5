import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  hasChanges: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Asks before it closes on unsaved text. The question takes the fields' place, so keep their form above it. */
export function GuardedSheet({ title, hasChanges, onClose, children }: Props) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const ask = () => setIsAsking(true);
  const keepEditing = () => setIsAsking(false);

  return isAsking ? (
    <Sheet visible title={t('common.discardTitle')} onClose={keepEditing}>
      <AppText variant="small" colour="secondary">
        {t('common.discardMessage')}
      </AppText>
      <ButtonRow equal>
        <Button
          variant="outlined"
          label={t('common.keepEditing')}
          onPress={keepEditing}
        />
        <Button
          variant="danger"
          label={t('common.discard')}
          onPress={onClose}
        />
      </ButtonRow>
    </Sheet>
  ) : (
    <Sheet visible title={title} onClose={hasChanges ? ask : onClose}>
      {children}
    </Sheet>
  );
}
