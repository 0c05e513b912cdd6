import { canCreateProjects } from '../../../domain/rights';
import { DeniedItem } from '../../components/itemFallback/DeniedItem';
import { UncachedItem } from '../../components/itemFallback/UncachedItem';
import { EmptyState, Screen, StackHeader } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import type { StackScreenProps } from '../../navigation/routes';
import { selectWritableProjects } from '../../store/selectors/inbox';
import { selectItem, selectItemDenial } from '../../store/selectors/items';
import { CreateItemForm } from './CreateItemForm';
import { EditItemForm } from './EditItemForm';

export function ItemFormScreen(props: StackScreenProps<'ItemForm'>) {
  const { itemId } = props.route.params;
  return itemId ? <EditItemScreen itemId={itemId} /> : <CreateItemScreen {...props} />;
}

function EditItemScreen({ itemId }: { itemId: string }) {
  useWatch({ name: 'item', itemId });
  // Retained, so that the form keeps its text if the item is deleted meanwhile.
  const { retainedValue: item } = useRetainedValue(
    useAppSelector(state => selectItem(state, itemId) ?? null),
  );
  const denial = useAppSelector(state => selectItemDenial(state, itemId));
  if (item) {
    return <EditItemForm item={item} />;
  }
  return denial ? <DeniedItem itemId={itemId} denial={denial} /> : <UncachedItem />;
}

function CreateItemScreen({ navigation, route }: StackScreenProps<'ItemForm'>) {
  const profile = useProfile();
  const projects = useAppSelector(selectWritableProjects);
  const lastProjectId = useAppSelector(state => state.itemForm.lastProjectId);
  // Retained, so that the form keeps its text if the last project is archived meanwhile.
  const { retainedValue: initialProject } = useRetainedValue(
    projects.find(({ id }) => id === (route.params.projectId ?? lastProjectId)) ??
      projects.find(({ memberIds }) => memberIds.includes(profile.id)) ??
      projects[0] ??
      null,
  );
  if (initialProject) {
    return <CreateItemForm projects={projects} initialProject={initialProject} />;
  }

  const action = { label: 'Create project', onPress: () => navigation.replace('ProjectForm', {}) };
  return (
    <Screen header={<StackHeader title="New item" onBack={navigation.goBack} />}>
      <EmptyState
        icon="folder-open-outline"
        title="No project to add it to"
        message="Items are created in projects that you lead."
        action={canCreateProjects(profile) ? action : undefined}
      />
    </Screen>
  );
}
