import { Button, Group, Stack, Text } from '@mantine/core';
import { useSignOut } from '@molaro/client/account/leaving';
import { useDentistSetup, usePatientSetup } from '@molaro/client/account/setup';
import { useAccount } from '@molaro/client/account/signedIn';
import type { Role } from '@molaro/core/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelPage } from '../common/PanelPage';
import { DentistSetup } from './DentistSetup';
import { LanguageSwitch } from './LanguageSwitch';
import { PatientSetup } from './PatientSetup';
import { RoleChoice } from './RoleChoice';

export function SetupPage() {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { signOut } = useSignOut();
  const [role, setRole] = useState<Role | null>(null);
  // Held here, so that going back to the choice of role keeps what was typed.
  const patientSetup = usePatientSetup();
  const dentistSetup = useDentistSetup();

  const footer = (
    <Stack gap="xs">
      <Text size="sm" c="dimmed" ta="center">
        {t('account.setup.signedInAs', { email })}
      </Text>
      <Group justify="center" gap="xs">
        <LanguageSwitch />
        <Button variant="subtle" size="sm" onClick={signOut}>
          {t('account.signOut.action')}
        </Button>
      </Group>
    </Stack>
  );

  return (
    <PanelPage title={t('account.setup.title')} width={580} footer={footer}>
      {role === null && <RoleChoice onChoose={setRole} />}
      {role === 'patient' && (
        <PatientSetup setup={patientSetup} onBack={() => setRole(null)} />
      )}
      {role === 'dentist' && (
        <DentistSetup setup={dentistSetup} onBack={() => setRole(null)} />
      )}
    </PanelPage>
  );
}
