import { Group, Text } from '@mantine/core';
import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  icon: LucideIcon;
  label: string;
  children: ReactNode;
}

/** An icon, a label and a value on one line; nothing without a value. */
export function Fact({ icon: Icon, label, children }: Props) {
  if (!children && children !== 0) {
    return null;
  }
  return (
    <Group gap="xs" wrap="nowrap" align="flex-start">
      <Icon size={20} color={palette.action} />
      <Text size="sm" c="dimmed" flex="none" maw="45%">
        {label}
      </Text>
      <Text size="sm" fw={500} c="bright" ta="right" flex={1} miw={0}>
        {children}
      </Text>
    </Group>
  );
}
