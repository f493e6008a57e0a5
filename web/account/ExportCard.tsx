import { Button, Stack, Text } from '@mantine/core';
import { useDataExport } from '@molaro/client/account/privacy';
import { useIsOffline } from '@molaro/client/state/clientState';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from '../common/FailureAlert';
import { SectionCard } from '../common/SectionCard';

function download(json: string, fileName: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([json], { type: 'application/json' }),
  );
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function ExportCard() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const dataExport = useDataExport(json =>
    download(json, t('account.export.fileName')),
  );
  return (
    <SectionCard title={t('account.export.title')}>
      <Stack align="flex-start">
        <Text>{t('account.export.hint')}</Text>
        <FailureAlert error={dataExport.error} />
        <Button
          variant="outline"
          leftSection={<Download size={18} />}
          loading={dataExport.isPending}
          disabled={isOffline}
          onClick={() => dataExport.mutate()}
        >
          {t('account.export.action')}
        </Button>
      </Stack>
    </SectionCard>
  );
}
