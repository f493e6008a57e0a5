import { Anchor, Stack, Text, Title } from '@mantine/core';
import { privacyTopics, useSupportEmail } from '@molaro/client/account/privacy';
import { useTranslation } from 'react-i18next';

export function PrivacyNotes() {
  const { t } = useTranslation();
  const supportEmail = useSupportEmail();
  return (
    <Stack>
      {privacyTopics.map(topic => (
        <section key={topic}>
          <Title order={2}>{t(`account.privacy.${topic}.title`)}</Title>
          <Text>{t(`account.privacy.${topic}.text`)}</Text>
        </section>
      ))}
      {supportEmail && (
        <section>
          <Title order={2}>{t('account.privacy.contact')}</Title>
          <Anchor href={`mailto:${supportEmail}`} underline="always">
            {supportEmail}
          </Anchor>
        </section>
      )}
    </Stack>
  );
}
