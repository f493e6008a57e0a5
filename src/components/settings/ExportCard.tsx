import { useDataExport } from '@molaro/client/account/privacy';
import { useIsOffline } from '@molaro/client/state/clientState';
import Globe from 'lucide-react-native/icons/globe';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useDevice } from '../../services/DeviceProvider';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/FailureNotice';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';
import { TextCard } from './TextCard';

// Android passes shared text, twice and in UTF-16, through a 1 MB buffer that the whole app shares.
const MAX_SHARED_CHARACTERS = 100_000;

async function share(json: string): Promise<'shared' | 'tooLarge'> {
  if (json.length > MAX_SHARED_CHARACTERS) {
    return 'tooLarge';
  }
  await Share.share({ message: json });
  return 'shared';
}

export function ExportCard() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { apiUrl } = useDevice().settings;
  const dataExport = useDataExport(share);

  return (
    <TextCard title={t('account.export.title')} text={t('account.export.hint')}>
      <FailureNotice error={dataExport.error} />
      {dataExport.data === 'tooLarge' ? (
        <>
          <Notice tone="warning" text={t('account.export.tooLarge')} />
          <LinkRow
            icon={Globe}
            text={apiUrl}
            action={t('account.export.openWeb')}
            url={`${apiUrl}/app/settings/privacy`}
          />
        </>
      ) : (
        <Button
          variant="outlined"
          compact
          icon={ShareIcon}
          label={t('account.export.action')}
          onPress={dataExport.mutate}
          busy={dataExport.isPending}
          disabled={isOffline}
        />
      )}
    </TextCard>
  );
}
