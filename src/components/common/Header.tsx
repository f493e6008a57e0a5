import { palette } from '@molaro/client/palette';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/measures';
import { TIGHT_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string | undefined;
  onBack?(): void;
  trailing?: ReactNode;
}

export function Header({ title, onBack, trailing }: Props) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.bar}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              colour="heading"
              onPress={onBack}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="subheading"
          colour="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: palette.card },
  bar: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.small,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  side: { flex: 1, minWidth: sizes.touch },
  trailing: { alignItems: 'flex-end' },
  title: { maxWidth: '72%' },
});
