import { createThemedStyles } from '../../theme';

export const ROW_GAP = 10;

/** Shared by the first frame's rows and the list's, so that no card moves when the list loads. */
export const useRowStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingBottom: ROW_GAP },
}));
