import { Group, Stack, Text } from '@mantine/core';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import type { Patient } from '@molaro/core/api/patients';
import { PersonAvatar } from '../common/PersonAvatar';

export function PatientLine({
  patient,
  detail,
}: {
  patient: Patient;
  detail: 'history' | 'identity';
}) {
  const words = useCalendarWords();
  const name = words.name(patient);
  return (
    <Group component="span" gap="sm" wrap="nowrap" flex={1} miw={0}>
      <PersonAvatar name={name} />
      <Stack component="span" gap={0} miw={0}>
        <Text span fw={600} c="bright">
          {name}
        </Text>
        <Text span size="sm" c="dimmed">
          {words[detail](patient)}
        </Text>
      </Stack>
    </Group>
  );
}
