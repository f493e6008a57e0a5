import type { MantineThemeOverride } from '@mantine/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Names the close button of every dialog and toast, in the user's language. */
export function useCloseButtonTheme(): MantineThemeOverride {
  const { t } = useTranslation();
  return useMemo(() => {
    const closeButtonProps = {
      'aria-label': t('common.close'),
      size: 44,
      iconSize: 22,
    };
    const closable = { defaultProps: { closeButtonProps } };
    return {
      components: { Modal: closable, Notification: closable },
    };
  }, [t]);
}
