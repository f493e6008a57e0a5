import { useDentistSearch } from '@molaro/client/queries/dentists';
import { NEAR_ME_RADIUS_KM } from '@molaro/core/limits';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { DentistCard } from '../../components/search/DentistCard';
import { DentistMap } from '../../components/search/DentistMap';
import { LocationNotice } from '../../components/search/LocationNotice';
import { SearchBand } from '../../components/search/SearchBand';
import { useNearMe, type NearMe } from '../../components/search/useNearMe';
import { searchChanged, selectSearch } from '../../shared/redux/searchSlice';

export function SearchScreen() {
  const dispatch = useDispatch();
  const { text, showsMap } = useSelector(selectSearch);
  const nearMe = useNearMe();
  const search = { q: text, ...nearMe.position };
  const query = useDentistSearch(search);
  const notice = nearMe.failure && (
    <LocationNotice failure={nearMe.failure} onRetry={nearMe.turnOn} />
  );
  const toggleMap = () => dispatch(searchChanged({ showsMap: !showsMap }));

  return (
    <Screen>
      <SearchBand
        isSearching={query.isPlaceholderData}
        nearMe={nearMe}
        showsMap={showsMap}
        onToggleMap={toggleMap}
      />
      {showsMap && query.data?.length ? (
        <DentistMap
          query={query}
          userPosition={nearMe.position}
          notice={notice}
          onShowList={toggleMap}
        />
      ) : (
        <PagedList
          // A new search starts at the top.
          key={JSON.stringify(search)}
          query={query}
          header={notice}
          renderItem={dentist => <DentistCard dentist={dentist} />}
          empty={<NoDentists nearMe={nearMe} />}
        />
      )}
    </Screen>
  );
}

function NoDentists({ nearMe }: { nearMe: NearMe }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="search"
      title={t('booking.noDentists')}
      hint={
        nearMe.position
          ? t('booking.noDentistsNearHint', { kilometres: NEAR_ME_RADIUS_KM })
          : t('booking.noDentistsHint')
      }
      action={
        nearMe.position && {
          label: t('booking.searchEverywhere'),
          onPress: nearMe.turnOff,
        }
      }
    />
  );
}
