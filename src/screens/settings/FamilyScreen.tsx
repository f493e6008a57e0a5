import {
  useFamily,
  useRemoveFamilyMember,
} from '@molaro/client/queries/family';
import type { FamilyMember } from '@molaro/core/api/family';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/common/PersonRow';
import { EntryCard } from '../../components/settings/EntryCard';
import { EntryListScreen } from '../../components/settings/EntryListScreen';
import { FamilyMemberSheet } from '../../components/settings/FamilyMemberSheet';

export function FamilyScreen() {
  const { t } = useTranslation();
  const family = useFamily();
  const removal = useRemoveFamilyMember();
  const [sheet, setSheet] = useState<{ member?: FamilyMember } | null>(null);

  return (
    <>
      <EntryListScreen
        query={family}
        drawing="people"
        emptyTitle={t('account.family.empty')}
        hint={t('account.family.hint')}
        addLabel={t('account.family.add')}
        onAdd={() => setSheet({})}
        renderEntry={member => (
          <EntryCard
            key={member.id}
            id={member.id}
            name={member.fullName}
            onEdit={() => setSheet({ member })}
            removal={removal}
            removalMessage={t('account.family.removeMessage')}
          >
            <PersonRow
              name={member.fullName}
              detail={
                member.birthYear
                  ? t('account.family.born', { year: member.birthYear })
                  : undefined
              }
            />
          </EntryCard>
        )}
      />
      {sheet && (
        <FamilyMemberSheet
          member={sheet.member}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
