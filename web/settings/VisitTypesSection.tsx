import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useVisitTypes } from '@molaro/client/queries/visitTypes';
import { useIsOffline } from '@molaro/client/state/clientState';
import { ClipboardList, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { SectionCard } from '../common/SectionCard';
import { VisitTypeDialog } from './VisitTypeDialog';
import { VisitTypeRow } from './VisitTypeRow';

export function VisitTypesSection() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useVisitTypes();
  const [isAdding, dialog] = useDisclosure();

  return (
    <SectionCard
      title={t('account.visitTypes.title')}
      actions={
        <Button
          size="sm"
          leftSection={<Plus size={18} />}
          disabled={isOffline}
          onClick={dialog.open}
        >
          {t('account.visitTypes.add')}
        </Button>
      }
    >
      <QueryView query={query}>
        {visitTypes =>
          visitTypes.length === 0 ? (
            <EmptyState
              icon={ClipboardList}
              title={t('account.visitTypes.empty')}
              hint={t('account.visitTypes.hint')}
            />
          ) : (
            visitTypes.map(visitType => (
              <VisitTypeRow key={visitType.id} visitType={visitType} />
            ))
          )
        }
      </QueryView>
      {isAdding && <VisitTypeDialog onClose={dialog.close} />}
    </SectionCard>
  );
}
