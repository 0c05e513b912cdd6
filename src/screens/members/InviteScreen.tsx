import { Screen, TitleHeader } from '../../components/ui';

export function InviteScreen() {
  return <Screen header={<TitleHeader title="Invite" />}>{null}</Screen>;
}
