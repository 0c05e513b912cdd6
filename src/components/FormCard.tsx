import type { ReactNode } from 'react';
import { createThemedStyles } from '../theme';
import { Card } from './ui';

/** The card that holds the form of a `HeroScreen`. */
export function FormCard({ children }: { children: ReactNode }) {
  return <Card style={useStyles().card}>{children}</Card>;
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  card: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    boxShadow: shadows.raised,
  },
}));
