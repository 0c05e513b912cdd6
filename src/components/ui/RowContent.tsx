import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useIsStackedLayout } from './useIsStackedLayout';

const SINGLE_LINE_PROPS = { numberOfLines: 1, ellipsizeMode: 'middle' } as const;

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Truncates `subtitle` in the middle. An e-mail address would otherwise wrap inside a word. */
  isSubtitleSingleLine?: boolean;
  icon?: IconName;
  /** Shown before the title, such as an `Avatar`. */
  leading?: ReactNode;
  value?: string;
  isDanger?: boolean;
  isDisabled?: boolean;
}

/** The icon and text that list, switch and selectable rows share. */
export const RowContent = memo(function RowContentView({
  title,
  subtitle,
  isSubtitleSingleLine,
  icon,
  leading,
  value,
  isDanger,
  isDisabled,
}: RowContentProps) {
  const styles = useRowStyles();
  const isStacked = useIsStackedLayout();
  const dimmedStyle = isDisabled && styles.dimmed;
  return (
    <>
      {leading}
      {icon && (
        <Icon name={icon} size={22} color={isDanger ? 'red' : 'secondary'} style={dimmedStyle} />
      )}
      <View style={[styles.texts, !isStacked && styles.columns]}>
        <View style={!isStacked && styles.titles}>
          <AppText
            variant="bodyMedium"
            color={isDanger ? 'red' : 'text'}
            numberOfLines={2}
            style={dimmedStyle}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="caption"
              color="faint"
              {...(isSubtitleSingleLine && SINGLE_LINE_PROPS)}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText
            variant="small"
            color="faint"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            align={isStacked ? undefined : 'right'}
            style={!isStacked && styles.value}
          >
            {value}
          </AppText>
        )}
      </View>
    </>
  );
});

export const useRowStyles = createThemedStyles(({ opacity, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    // A disabled row dims only its icon and title: its subtitle gives the reason.
    opacity: 1,
  },
  dimmed: { opacity: opacity.disabled },
  texts: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
}));
