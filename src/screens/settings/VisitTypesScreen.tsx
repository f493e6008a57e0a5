import {
  useRemoveVisitType,
  useVisitTypes,
} from '@molaro/client/queries/visitTypes';
import type { VisitType } from '@molaro/core/api/visitTypes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VisitTypeRow } from '../../components/booking/VisitTypeRow';
import { EntryCard } from '../../components/settings/EntryCard';
import { EntryListScreen } from '../../components/settings/EntryListScreen';
import { VisitTypeSheet } from '../../components/settings/VisitTypeSheet';

export function VisitTypesScreen() {
  const { t } = useTranslation();
  const visitTypes = useVisitTypes();
  const removal = useRemoveVisitType();
  const [sheet, setSheet] = useState<{ visitType?: VisitType } | null>(null);

  return (
    <>
      <EntryListScreen
        query={visitTypes}
        drawing="calendar"
        emptyTitle={t('account.visitTypes.empty')}
        hint={t('account.visitTypes.hint')}
        addLabel={t('account.visitTypes.add')}
        onAdd={() => setSheet({})}
        renderEntry={visitType => (
          <EntryCard
            key={visitType.id}
            id={visitType.id}
            name={visitType.name}
            onEdit={() => setSheet({ visitType })}
            removal={removal}
            removalMessage={t('account.hours.keepsAppointments')}
          >
            <VisitTypeRow visitType={visitType} />
          </EntryCard>
        )}
      />
      {sheet && (
        <VisitTypeSheet
          visitType={sheet.visitType}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
