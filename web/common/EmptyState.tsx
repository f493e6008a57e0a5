import { Group, Stack, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { AriaRole, ReactNode } from 'react';
import { ToothDrawing } from './ToothDrawing';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  role?: AriaRole;
  /** A button for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, role, children }: Props) {
  return (
    <Stack
      role={role}
      align="center"
      gap={4}
      m="auto"
      maw={440}
      p="xl"
      ta="center"
    >
      <ToothDrawing icon={icon} />
      <Text size="lg" fw={600} c="bright" mt="xs">
        {title}
      </Text>
      {hint && <Text c="dimmed">{hint}</Text>}
      {children && <Group mt="md">{children}</Group>}
    </Stack>
  );
}
