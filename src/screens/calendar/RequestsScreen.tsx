import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import {
  inboxLists,
  useInbox,
  type InboxList,
} from '@molaro/client/calendar/useInbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DecisionDialog } from '../../components/calendar/DecisionDialog';
import { InboxCard } from '../../components/calendar/InboxCard';
import { usePhoneDecisions } from '../../components/calendar/usePhoneDecisions';
import { EmptyState } from '../../components/common/EmptyState';
import { FailureNotice } from '../../components/common/FailureNotice';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { TopTabs } from '../../components/common/TopTabs';
import { useHomeAction } from '../../routes/useHomeAction';
import { spacing } from '../../styles/measures';

export function RequestsScreen() {
  const { t } = useTranslation();
  const home = useHomeAction();
  const words = useCalendarWords();
  const inbox = useInbox();
  const decisions = usePhoneDecisions();
  const [list, setList] = useState<InboxList>('requests');

  return (
    <Screen>
      <TopTabs<InboxList>
        tabs={inboxLists.map(value => ({
          value,
          label: words.counted(t(`calendar.${value}.title`), inbox[value]),
        }))}
        selected={list}
        onSelect={setList}
      />
      {decisions.acceptError && (
        <View style={styles.failure}>
          <FailureNotice error={decisions.acceptError} />
        </View>
      )}
      <PagedList
        key={list}
        query={inbox[list]}
        renderItem={appointment => (
          <InboxCard appointment={appointment} decisions={decisions} />
        )}
        empty={
          <EmptyState
            drawing={list === 'requests' ? 'inbox' : 'calendar'}
            title={t(`calendar.${list}.empty`)}
            hint={t(`calendar.${list}.hint`)}
            action={home.action}
          />
        }
      />
      {decisions.unconfirmed && (
        <DecisionDialog
          decision={decisions.unconfirmed}
          onClose={decisions.dismiss}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { padding: spacing.gutter, paddingBottom: 0 },
});
