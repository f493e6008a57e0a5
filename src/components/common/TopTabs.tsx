import { palette } from '@molaro/client/palette';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/measures';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  tabs: { value: Value; label: string }[];
  selected: Value;
  onSelect(value: Value): void;
}

export function TopTabs<Value extends string>({
  tabs,
  selected,
  onSelect,
}: Props<Value>) {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selected;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'smallStrong' : 'label'}
              colour={isSelected ? 'action' : 'secondary'}
              centred
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: palette.card },
  tab: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderBottomWidth: 2,
    borderBottomColor: palette.card,
  },
  selected: { borderBottomColor: palette.action },
});
