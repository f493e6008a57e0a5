import { Screen } from '../../components/common/Screen';

export function SearchScreen() {
  return <Screen>{null}</Screen>;
}
