import { readablePhone } from '@molaro/client/formats/phoneNumber';
import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { AppText } from './AppText';
import { Notice } from './Notice';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  text: string;
  action: string;
  url: string;
}

/** Hands over to another app on the phone, such as the dialler. */
export function LinkRow({ icon: Icon, text, action, url }: Props) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  function open() {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  }

  return (
    <>
      <Touchable onPress={open} style={styles.row}>
        <View style={styles.circle}>
          <Icon size={20} color={palette.action} />
        </View>
        <View style={styles.text}>
          <AppText variant="label" colour="heading">
            {text}
          </AppText>
          <AppText variant="smallStrong" colour="action">
            {action}
          </AppText>
        </View>
      </Touchable>
      {hasFailed && <Notice tone="warning" text={t('common.noAppForLink')} />}
    </>
  );
}

export function CallRow({ phone }: { phone: string }) {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon={Phone}
      text={readablePhone(phone)}
      action={t('common.call')}
      url={`tel:${phone}`}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
  },
  circle: {
    padding: spacing.medium,
    borderRadius: radii.round,
    backgroundColor: palette.iconTile,
  },
  text: { flex: 1 },
});
