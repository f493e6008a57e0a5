import { Group, Input, Switch, Text } from '@mantine/core';
import { dateField } from '@molaro/core/api/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarAddress } from './useCalendarAddress';

export function CalendarFooter({ address }: { address: CalendarAddress }) {
  const { t } = useTranslation();
  // A date passes through invalid values as it is typed, which the address must not follow.
  const [typedDate, setTypedDate] = useState<string | null>(null);

  function typeDate(date: string) {
    setTypedDate(date);
    if (dateField.safeParse(date).success) {
      address.change({ date }, { replace: true });
    }
  }

  return (
    <Group justify="space-between" gap="xs" pt="xs">
      <Switch
        size="sm"
        label={t('calendar.showCalledOff')}
        checked={address.showsCalledOff}
        onChange={({ target }) =>
          address.change({ cancelled: target.checked ? 'shown' : null })
        }
      />
      <Group component="label" gap="xs">
        <Text span size="sm" c="dimmed">
          {t('calendar.goToDate')}
        </Text>
        <Input
          type="date"
          value={typedDate ?? address.date}
          onChange={({ target }) => typeDate(target.value)}
          onBlur={() => setTypedDate(null)}
        />
      </Group>
    </Group>
  );
}
