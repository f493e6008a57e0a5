import { Screen } from '../../components/common/Screen';

export function AppointmentsScreen() {
  return <Screen>{null}</Screen>;
}
