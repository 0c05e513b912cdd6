import { Screen, TitleHeader } from '../../components/ui';

export function ChatsScreen() {
  return <Screen header={<TitleHeader title="Chats" />}>{null}</Screen>;
}
