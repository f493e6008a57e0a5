import { Screen } from '../../components/common/Screen';

export function SettingsScreen() {
  return <Screen>{null}</Screen>;
}
