import { compact } from 'es-toolkit';
import { View } from 'react-native';
import { STATE_CATEGORY_LABELS } from '../../../../domain/labels';
import { formatCount } from '../../../../domain/text';
import type { StateDraft } from '../../../../domain/workflow';
import { STATE_TONES } from '../../../components/itemAppearance';
import { IconButton, ListRow } from '../../../components/ui';
import { createThemedStyles, useAppTheme } from '../../../theme';

interface StateRowProps {
  state: StateDraft;
  itemCount: number | undefined;
  isFirst: boolean;
  isLast: boolean;
  onEdit(): void;
  onMove(offset: -1 | 1): void;
}

export function StateRow({ state, itemCount, isFirst, isLast, onEdit, onMove }: StateRowProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const { name, category } = state;
  const countText = itemCount !== undefined && formatCount(itemCount, 'item');

  return (
    <ListRow
      leading={
        <View style={[styles.dot, { backgroundColor: tones[STATE_TONES[category]].accent }]} />
      }
      title={name}
      subtitle={compact([STATE_CATEGORY_LABELS[category], countText]).join(' · ')}
      style={styles.row}
      onPress={onEdit}
      actions={
        <>
          <IconButton
            variant="plain"
            color="secondary"
            icon="arrow-up"
            label={`Move ${name} up`}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            variant="plain"
            color="secondary"
            icon="arrow-down"
            label={`Move ${name} down`}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </>
      }
    />
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  row: { paddingRight: 0, paddingVertical: spacing.md },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
}));
