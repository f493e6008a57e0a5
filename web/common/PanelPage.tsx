import { Card, Flex, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from './Logo';
import { useTabTitle } from './useTabTitle';

interface Props {
  /** For the browser's tab. */
  title: string;
  width?: number;
  children: ReactNode;
  footer?: ReactNode;
}

/** A page without the sidebar: the logo over a white panel. */
export function PanelPage({ title, width = 440, children, footer }: Props) {
  const { t } = useTranslation();
  useTabTitle(title);
  return (
    <Flex
      component="main"
      flex={1}
      pos="relative"
      style={{ overflowY: 'auto' }}
    >
      <Stack w={width} maw="calc(100% - 2rem)" m="auto" py="xl" gap="lg">
        <Group justify="center" gap="sm">
          <Logo size={48} />
          <Text fz={28} fw={700} c="bright">
            {t('common.appName')}
          </Text>
        </Group>
        <Card radius={16} p={{ base: 'md', xs: 'xl' }}>
          {children}
        </Card>
        {footer}
      </Stack>
    </Flex>
  );
}
