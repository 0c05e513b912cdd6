import { useRef } from 'react';
import { View } from 'react-native';
import { findState, type ItemEdit } from '../../../../domain/itemEdits';
import { PRIORITY_LABELS } from '../../../../domain/labels';
import { PRIORITIES, type Project, type WorkItem } from '../../../../domain/models';
import { PRIORITY_APPEARANCE } from '../../../components/itemAppearance';
import { StateBadge } from '../../../components/StateBadge';
import { AppText, Chooser, Icon, useIsStackedLayout } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectItemActionBlocker } from '../../../store/selectors/itemRights';
import { toastShown } from '../../../store/slices/toast';
import { createThemedStyles } from '../../../theme';
import { editItem } from '../../../usecases/editItem';
import { DueDateTile } from './DueDateTile';
import { EstimateTile } from './EstimateTile';

const PRIORITY_OPTIONS = PRIORITIES.map(value => ({ value, label: PRIORITY_LABELS[value] }));

interface FieldTilesProps {
  item: WorkItem;
  project: Project;
  onReject(): void;
}

/** The four fields that are edited in-line. */
export function FieldTiles({ item, project, onReject }: FieldTilesProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isStacked = useIsStackedLayout();
  const editBlocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'edit'));
  const rejectBlocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'reject'));
  /** The item's version when the open chooser was opened. */
  const seenVersionRef = useRef<number | null>(null);
  const priority = PRIORITY_APPEARANCE[item.priority];

  const saveEdit = (edit: ItemEdit) => {
    dispatch(editItem(item, project, seenVersionRef.current ?? item.version, edit));
    seenVersionRef.current = null;
  };

  const changeState = (stateId: string) => {
    if (findState(project, stateId)?.category !== 'rejected') {
      saveEdit({ stateId });
    } else if (rejectBlocker) {
      dispatch(toastShown({ message: rejectBlocker }));
    } else {
      onReject();
    }
  };

  const tileProps = {
    isDisabled: editBlocker !== null,
    onOpen: () => {
      seenVersionRef.current = item.version;
    },
    style: !isStacked && styles.tile,
  };
  const pairStyle = [styles.pair, !isStacked && styles.row];

  return (
    <>
      <View style={pairStyle}>
        <Chooser
          {...tileProps}
          appearance="tile"
          label="State"
          options={project.states.map(({ id, name }) => ({ value: id, label: name }))}
          value={item.stateId}
          onChange={changeState}
        >
          <StateBadge item={item} />
        </Chooser>
        <Chooser
          {...tileProps}
          appearance="tile"
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={item.priority}
          onChange={value => saveEdit({ priority: value })}
        >
          <Icon name={priority.icon} size={16} color={priority.tone} />
          <AppText variant="bodyMedium" style={styles.text}>
            {PRIORITY_LABELS[item.priority]}
          </AppText>
        </Chooser>
      </View>
      <View style={pairStyle}>
        <DueDateTile {...tileProps} item={item} onEdit={saveEdit} />
        <EstimateTile {...tileProps} item={item} onEdit={saveEdit} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  pair: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
  text: { flexShrink: 1 },
}));
