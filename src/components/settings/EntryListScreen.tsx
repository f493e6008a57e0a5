import { useIsOffline } from '@molaro/client/state/clientState';
import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { DrawingName } from '../../assets/drawings/Drawing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { ScrollScreen } from '../common/Screen';

interface Props<Entry> {
  query: UseQueryResult<Entry[]>;
  drawing: DrawingName;
  emptyTitle: string;
  hint: string;
  addLabel: string;
  onAdd(): void;
  renderEntry(entry: Entry): ReactElement;
}

export function EntryListScreen<Entry>({
  query,
  drawing,
  emptyTitle,
  hint,
  addLabel,
  onAdd,
  renderEntry,
}: Props<Entry>) {
  const isOffline = useIsOffline();
  return (
    <ScrollScreen
      footer={
        <Button
          icon={Plus}
          label={addLabel}
          onPress={onAdd}
          disabled={isOffline}
        />
      }
    >
      <QueryView query={query}>
        {entries =>
          entries.length === 0 ? (
            <EmptyState drawing={drawing} title={emptyTitle} hint={hint} />
          ) : (
            <>
              <AppText variant="small" colour="secondary">
                {hint}
              </AppText>
              {entries.map(renderEntry)}
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
