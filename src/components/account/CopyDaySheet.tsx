import {
  useCopyTargets,
  type WorkingDay,
} from '@molaro/client/account/useWorkingWeek';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChipRow } from '../common/ChipRow';
import { PillChip } from '../common/PillChip';
import { Sheet } from '../common/Sheet';

export function CopyDaySheet({
  day,
  onClose,
}: {
  day: WorkingDay;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { targets, canCopy, copy } = useCopyTargets(day, onClose);
  return (
    <Sheet
      visible
      title={t('account.hours.copyFrom', { day: day.name })}
      onClose={onClose}
    >
      <AppText variant="small" colour="secondary">
        {t('account.hours.copyHint')}
      </AppText>
      <ChipRow>
        {targets.map(({ name, isChosen, toggle }) => (
          <PillChip
            key={name}
            label={name}
            selected={isChosen}
            onPress={toggle}
          />
        ))}
      </ChipRow>
      <Button
        label={t('account.hours.copy')}
        disabled={!canCopy}
        onPress={copy}
      />
    </Sheet>
  );
}
