import { Screen, TitleHeader } from '../../components/ui';

export function OnboardingScreen() {
  return <Screen header={<TitleHeader title="Onboarding" />}>{null}</Screen>;
}
