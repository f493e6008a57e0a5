import { Screen } from '../../components/common/Screen';

export function CalendarScreen() {
  return <Screen>{null}</Screen>;
}
