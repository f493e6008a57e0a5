import {
  Button,
  Modal,
  SimpleGrid,
  Stack,
  Text,
  ThemeIcon,
} from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from './FailureAlert';

interface Props {
  opened: boolean;
  icon: LucideIcon;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Another dialog lies on top, and the keyboard belongs to that one. */
  isCovered?: boolean;
  /** Why the last try failed. */
  error?: unknown;
  onConfirm(): void;
  onClose(): void;
  /** Fields below the message, such as a reason. */
  children?: ReactNode;
}

export function ConfirmDialog({
  opened,
  icon: Icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isDisabled,
  isPending,
  isCovered,
  error,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const colour = isDestructive ? 'red' : 'teal';
  const heading = (
    <Stack component="span" align="center" gap="sm" ta="center">
      <ThemeIcon variant="light" color={colour} size={56} radius="50%">
        <Icon size={26} />
      </ThemeIcon>
      {title}
    </Stack>
  );

  return (
    <Modal
      opened={opened}
      onClose={onClose}
      title={heading}
      size={400}
      withCloseButton={false}
      closeOnEscape={!isCovered}
      styles={{ header: { justifyContent: 'center', paddingBottom: 8 } }}
    >
      <Stack>
        {message && (
          <Text c="dimmed" ta="center">
            {message}
          </Text>
        )}
        {children}
        <FailureAlert error={error} />
        <SimpleGrid cols={2} spacing="sm" mt="xs">
          <Button variant="outline" px="xs" onClick={onClose}>
            {cancelLabel ?? t('common.cancel')}
          </Button>
          <Button
            color={colour}
            px="xs"
            disabled={isDisabled}
            loading={isPending}
            onClick={() => onConfirm()}
          >
            {confirmLabel}
          </Button>
        </SimpleGrid>
      </Stack>
    </Modal>
  );
}
