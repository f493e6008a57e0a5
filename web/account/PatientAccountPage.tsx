import { Box, Divider, Group, Text, ThemeIcon, Title } from '@mantine/core';
import { useAccount } from '@molaro/client/account/signedIn';
import { Smartphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { PanelPage } from '../common/PanelPage';
import { PersonAvatar } from '../common/PersonAvatar';
import { DeletionCard } from './DeletionCard';
import { ExportCard } from './ExportCard';
import { PanelFooter } from './PanelFooter';
import { SignOutButton } from './SignOutButton';

export function PatientAccountPage() {
  const { t } = useTranslation();
  const { fullName, email } = useAccount();
  return (
    <PanelPage
      title={t('account.patientPage.title')}
      width={640}
      footer={
        <>
          <ExportCard />
          <DeletionCard />
          <PanelFooter />
        </>
      }
    >
      <Group>
        <PersonAvatar name={fullName} />
        <Box flex="1 1 12rem" miw={0}>
          <Title order={1} size="h2">
            {fullName}
          </Title>
          <Text size="sm" c="dimmed">
            {email}
          </Text>
        </Box>
        <SignOutButton />
      </Group>
      <Divider my="md" />
      <Group wrap="nowrap" align="flex-start">
        <ThemeIcon variant="light" size={48}>
          <Smartphone />
        </ThemeIcon>
        <div>
          <Text fw={600} c="bright">
            {t('account.patientPage.useApp')}
          </Text>
          <Text size="sm" c="dimmed">
            {t('account.patientPage.useAppHint')}
          </Text>
        </div>
      </Group>
    </PanelPage>
  );
}
