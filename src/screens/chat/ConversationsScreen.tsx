import { Screen } from '../../components/common/Screen';

export function ConversationsScreen() {
  return <Screen>{null}</Screen>;
}
