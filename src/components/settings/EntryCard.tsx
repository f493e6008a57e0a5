import { useIsOffline } from '@molaro/client/state/clientState';
import type { UseMutationResult } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { FailureNotice } from '../common/FailureNotice';
import { IconButton } from '../common/IconButton';

interface Props {
  id: string;
  name: string;
  onEdit(): void;
  removal: UseMutationResult<void, Error, string>;
  /** Says what stays once the entry is removed. */
  removalMessage: string;
  children: ReactNode;
}

/** An entry of a list that the user keeps, with its Edit and Remove buttons. */
export function EntryCard({
  id,
  name,
  onEdit,
  removal,
  removalMessage,
  children,
}: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);

  function ask() {
    removal.reset();
    setIsAsking(true);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon={Pencil}
        label={t('account.list.edit', { name })}
        onPress={onEdit}
      />
      <IconButton
        icon={Trash}
        colour="danger"
        label={t('account.list.remove', { name })}
        onPress={ask}
      />
      <Dialog
        visible={isAsking}
        danger
        icon={Trash}
        title={t('account.list.removeTitle', { name })}
        message={removalMessage}
        confirmLabel={t('common.remove')}
        onConfirm={() => removal.mutate(id)}
        onClose={() => setIsAsking(false)}
        busy={removal.isPending}
        disabled={isOffline}
      >
        <FailureNotice error={removal.error} />
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.medium,
    paddingRight: spacing.tiny,
  },
  content: { flex: 1, marginRight: spacing.small },
});
