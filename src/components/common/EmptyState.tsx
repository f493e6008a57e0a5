import { StyleSheet, View } from 'react-native';
import { Drawing, type DrawingName } from '../../assets/drawings/Drawing';
import { spacing } from '../../styles/measures';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  drawing: DrawingName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void; busy?: boolean };
}

export function EmptyState({ drawing, title, hint, action }: Props) {
  return (
    <View style={styles.state}>
      <Drawing name={drawing} />
      <AppText variant="subheading" colour="heading" centred>
        {title}
      </AppText>
      {Boolean(hint) && (
        <AppText variant="small" colour="secondary" centred>
          {hint}
        </AppText>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.gutter,
  },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.small },
});
