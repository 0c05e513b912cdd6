import { Screen, TitleHeader } from '../../components/ui';

export function WorkflowScreen() {
  return <Screen header={<TitleHeader title="Workflow" />}>{null}</Screen>;
}
