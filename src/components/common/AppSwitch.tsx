import { palette } from '@molaro/client/palette';
import { StyleSheet, Switch } from 'react-native';

export interface AppSwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function AppSwitch({
  label,
  value,
  onChange,
  disabled,
}: AppSwitchProps) {
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ true: palette.action, false: palette.placeholder }}
      thumbColor={palette.card}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
