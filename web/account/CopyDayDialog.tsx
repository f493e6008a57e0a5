import { Checkbox, SimpleGrid } from '@mantine/core';
import {
  useCopyTargets,
  type WorkingDay,
} from '@molaro/client/account/useWorkingWeek';
import { Copy } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface Props {
  day: WorkingDay;
  opened: boolean;
  onClose(): void;
}

export function CopyDayDialog({ day, opened, onClose }: Props) {
  const { t } = useTranslation();
  const { targets, canCopy, copy } = useCopyTargets(day, onClose);
  return (
    <ConfirmDialog
      opened={opened}
      icon={Copy}
      title={t('account.hours.copyFrom', { day: day.name })}
      message={t('account.hours.copyHint')}
      confirmLabel={t('account.hours.copy')}
      isDisabled={!canCopy}
      onConfirm={copy}
      onClose={onClose}
    >
      <SimpleGrid cols={2} px="lg">
        {targets.map(({ name, isChosen, toggle }) => (
          <Checkbox
            key={name}
            label={name}
            checked={isChosen}
            onChange={toggle}
            radius="xs"
          />
        ))}
      </SimpleGrid>
    </ConfirmDialog>
  );
}
