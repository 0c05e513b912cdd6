import { canReadScope } from '../../../domain/rights';
import { AccessGate } from '../../components/AccessGate';
import { useProfile } from '../../hooks/useProfile';
import type { StackScreenProps } from '../../navigation/routes';
import { ItemBrowser } from './ItemBrowser';

export function ItemListScreen({ route }: StackScreenProps<'ItemList'>) {
  const { title, filter } = route.params;
  const hasAccess = canReadScope(useProfile(), filter.projectId);

  return (
    <AccessGate hasAccess={hasAccess}>
      <ItemBrowser title={title} initialFilter={filter} />
    </AccessGate>
  );
}
