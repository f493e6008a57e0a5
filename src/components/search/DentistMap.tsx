import type { PagedQuery } from '@molaro/client/queries/usePagedQuery';
import type { Dentist } from '@molaro/core/api/dentists';
import type { Coordinates } from '@molaro/core/distance';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../../services/DeviceProvider';
import { spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { DentistCard } from './DentistCard';
import { pinOf } from './pinOf';

interface Props {
  query: PagedQuery<Dentist>;
  userPosition: Coordinates | undefined;
  notice: ReactNode;
  onShowList(): void;
}

export function DentistMap({ query, userPosition, notice, onShowList }: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const [selectedId, setSelectedId] = useState<string>();
  const dentists = query.data;
  const pins = useMemo(() => dentists?.map(pinOf), [dentists]);
  const selected = dentists?.find(dentist => dentist.id === selectedId);

  return (
    <View style={styles.fill}>
      <MapView
        pins={pins}
        selectedPinId={selectedId}
        onPinPress={id => setSelectedId(id === selectedId ? undefined : id)}
        userPosition={userPosition}
        placeholder={
          <ScrollView contentContainerStyle={surfaces.page}>
            <EmptyState
              drawing="map"
              title={t('booking.mapUnavailable')}
              action={{ label: t('booking.showList'), onPress: onShowList }}
            />
          </ScrollView>
        }
        footer={
          !selected &&
          query.hasNextPage && (
            <View style={styles.panel}>
              <Button
                variant="outlined"
                compact
                label={t('common.showMore')}
                busy={query.isFetching}
                onPress={query.fetchNextPage}
              />
            </View>
          )
        }
        style={styles.fill}
      />
      {/* Beneath the map, not over it, where it would hide pins and Mapbox's attribution. */}
      {(selected || notice) && (
        <View style={styles.panel}>
          {selected ? <DentistCard dentist={selected} /> : notice}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { padding: spacing.medium },
});
