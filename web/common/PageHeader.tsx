import { Group, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  /** Controls beside the title. */
  children?: ReactNode;
  /** Controls at the far end. */
  actions?: ReactNode;
}

export function PageHeader({ title, children, actions }: Props) {
  return (
    <Group gap="sm" mih={44}>
      <Title order={1} miw={0}>
        {title}
      </Title>
      {children}
      {actions && (
        <Group gap="sm" ml="auto">
          {actions}
        </Group>
      )}
    </Group>
  );
}
