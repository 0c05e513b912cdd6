import type { GroupHeader } from '../../../domain/inbox/rows';
import { formatNumber } from '../../../domain/text';
import { SectionHeader } from '../../components/ui';
import { createThemedStyles } from '../../theme';

export function GroupHeaderRow({ header, onToggle }: { header: GroupHeader; onToggle(): void }) {
  const styles = useStyles();
  return (
    <SectionHeader
      title={header.title}
      count={formatNumber(header.itemCount)}
      isFolded={header.isFolded}
      onToggle={onToggle}
      style={styles.header}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, backgroundColor: colors.page },
}));
