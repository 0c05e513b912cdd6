import { Screen, TitleHeader } from '../../components/ui';

export function SettingsScreen() {
  return <Screen header={<TitleHeader title="Settings" />}>{null}</Screen>;
}
