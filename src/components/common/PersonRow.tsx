import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from './AppText';
import { Avatar } from './Avatar';

interface Props {
  name: string;
  detail?: string;
  trailing?: ReactNode;
}

/** The top of a card: a round avatar beside a name and one line about that person. */
export function PersonRow({ name, detail, trailing }: Props) {
  return (
    <View style={styles.row}>
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText variant="strong" colour="heading">
          {name}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="small" colour="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1 },
});
