import { Button, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { PanelPage } from '../common/PanelPage';
import { PrivacyNotes } from './PrivacyNotes';

export function PrivacyPage() {
  const { t } = useTranslation();
  return (
    <PanelPage
      title={t('account.privacy.title')}
      width={720}
      footer={
        <Button component={Link} to="/" variant="subtle" mx="auto">
          {t('account.privacy.back')}
        </Button>
      }
    >
      <Title order={1} mb="md">
        {t('account.privacy.title')}
      </Title>
      <PrivacyNotes />
    </PanelPage>
  );
}
