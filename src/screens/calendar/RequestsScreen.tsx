import { Screen } from '../../components/common/Screen';

export function RequestsScreen() {
  return <Screen>{null}</Screen>;
}
