import { palette } from '@molaro/client/palette';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

type Method = 'password' | 'code';

interface Props {
  selected: Method;
  onSelect(method: Method): void;
}

export function MethodToggle({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const options: { method: Method; label: string }[] = [
    { method: 'password', label: t('account.password.title') },
    { method: 'code', label: t('account.signIn.byCode') },
  ];
  return (
    <View role="tablist" style={styles.toggle}>
      {options.map(({ method, label }) => (
        <Touchable
          key={method}
          role="tab"
          aria-selected={method === selected}
          onPress={() => onSelect(method)}
          style={[styles.half, method === selected && styles.selected]}
        >
          <AppText
            variant="smallStrong"
            colour={method === selected ? 'onAction' : 'action'}
            centred
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: palette.iconTile,
  },
  half: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: palette.action },
});
