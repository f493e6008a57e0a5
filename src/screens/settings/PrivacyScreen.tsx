import { privacyTopics, useSupportEmail } from '@molaro/client/account/privacy';
import { useUser } from '@molaro/client/state/clientState';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { LinkRow } from '../../components/common/LinkRow';
import { ScrollScreen } from '../../components/common/Screen';
import { ExportCard } from '../../components/settings/ExportCard';
import { TextCard } from '../../components/settings/TextCard';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const supportEmail = useSupportEmail();
  return (
    <ScrollScreen>
      {user?.role && <ExportCard />}
      {privacyTopics.map(topic => (
        <TextCard
          key={topic}
          title={t(`account.privacy.${topic}.title`)}
          text={t(`account.privacy.${topic}.text`)}
        />
      ))}
      {supportEmail !== undefined && (
        <Card>
          <LinkRow
            icon={Mail}
            text={supportEmail}
            action={t('account.privacy.contact')}
            url={`mailto:${supportEmail}`}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}
