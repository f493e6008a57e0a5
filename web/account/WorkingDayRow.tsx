import { ActionIcon, Group, Stack, Switch, Text } from '@mantine/core';
import type {
  EditableRange,
  WorkingDay,
} from '@molaro/client/account/useWorkingWeek';
import { Copy, Plus, X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeInput } from '../common/TimeInput';
import { CopyDayDialog } from './CopyDayDialog';
import classes from './WorkingDayRow.module.css';

export function WorkingDayRow({ day }: { day: WorkingDay }) {
  const { t } = useTranslation();
  const [isCopying, setIsCopying] = useState(false);
  return (
    <div className={classes.day}>
      <div className={classes.line}>
        <Switch
          w={160}
          label={day.name}
          checked={day.isOpen}
          onChange={event => day.setOpen(event.target.checked)}
        />
      </div>
      {day.isOpen ? (
        <>
          <Stack gap="xs" w={230}>
            {day.ranges.map((range, index) => (
              <RangeInputs key={index} day={day.name} range={range} />
            ))}
          </Stack>
          <Group gap={0} ml="auto">
            <ActionIcon
              title={t('account.hours.addTo', { day: day.name })}
              disabled={!day.canAddRange}
              onClick={day.addRange}
            >
              <Plus size={20} />
            </ActionIcon>
            <ActionIcon
              title={t('account.hours.copyFrom', { day: day.name })}
              onClick={() => setIsCopying(true)}
            >
              <Copy size={18} />
            </ActionIcon>
          </Group>
          <CopyDayDialog
            day={day}
            opened={isCopying}
            onClose={() => setIsCopying(false)}
          />
        </>
      ) : (
        <Text c="dimmed" className={classes.line}>
          {t('account.hours.closed')}
        </Text>
      )}
    </div>
  );
}

function RangeInputs({ day, range }: { day: string; range: EditableRange }) {
  const { t } = useTranslation();
  const { start, end, error } = range;
  return (
    <div>
      <div className={classes.line}>
        <TimeInput
          aria-label={t('account.hours.from', { day })}
          className={classes.time}
          value={start}
          error={Boolean(error)}
          onChange={event => range.change({ start: event.target.value })}
        />
        <span aria-hidden>–</span>
        <TimeInput
          aria-label={t('account.hours.until', { day })}
          className={classes.time}
          value={end}
          error={Boolean(error)}
          onChange={event => range.change({ end: event.target.value })}
        />
        <ActionIcon
          color="gray"
          title={t('account.hours.remove', { day, start, end })}
          onClick={range.remove}
        >
          <X size={18} />
        </ActionIcon>
      </div>
      {error && (
        <Text role="alert" size="sm" c="red">
          {error}
        </Text>
      )}
    </div>
  );
}
