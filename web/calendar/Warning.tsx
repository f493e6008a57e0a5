import { Group } from '@mantine/core';
import { palette } from '@molaro/client/palette';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

export function Warning({ children }: { children: ReactNode }) {
  return (
    <Group
      role="alert"
      wrap="nowrap"
      align="flex-start"
      gap="xs"
      p="sm"
      bdrs="sm"
      bg={palette.warningTile}
      fz="sm"
    >
      <TriangleAlert size={20} />
      <div>{children}</div>
    </Group>
  );
}
