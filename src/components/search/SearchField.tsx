import { palette } from '@molaro/client/palette';
import { usePausedText } from '@molaro/client/usePausedText';
import { MAX_QUERY_LENGTH } from '@molaro/core/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { searchChanged, selectSearch } from '../../shared/redux/searchSlice';
import { radii, sizes } from '../../styles/measures';
import { inputText } from '../../styles/typography';
import { IconButton } from '../common/IconButton';

export function SearchField({ isSearching }: { isSearching: boolean }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const search = useSelector(selectSearch);
  const [text, setText] = useState(search.text);
  const pausedText = usePausedText(text.trim());

  // Only once typing pauses, so that a keystroke neither calls the server nor redraws the list.
  useEffect(() => {
    dispatch(searchChanged({ text: pausedText }));
  }, [pausedText, dispatch]);

  return (
    <View style={styles.field}>
      <View style={styles.icon}>
        {isSearching ? (
          <ActivityIndicator color={palette.action} />
        ) : (
          <Search size={22} color={palette.action} />
        )}
      </View>
      <TextInput
        aria-label={t('booking.searchPlaceholder')}
        placeholder={t('booking.searchPlaceholder')}
        placeholderTextColor={palette.placeholder}
        cursorColor={palette.action}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('booking.clearSearch')}
          colour="secondary"
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  icon: { width: sizes.touch, alignItems: 'center' },
  input: { ...inputText, flex: 1, alignSelf: 'stretch' },
});
