import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { RowContent, useRowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** Non-interactive content after the text, such as a `Badge`. */
  trailing?: ReactNode;
  /** Controls at the end of the row. They are siblings of its touch target, never nested in it. */
  actions?: ReactNode;
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  onPress,
  trailing,
  actions,
  isDanger,
  hasChevron = Boolean(onPress) && !isDanger && !actions,
  isDisabled,
  style,
  ...contentProps
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [useRowStyles().row, styles.main, style];
  const content = (
    <>
      <RowContent {...contentProps} isDanger={isDanger} isDisabled={isDisabled} />
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="faint" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexDirection: 'row' },
  main: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '60%',
    paddingRight: spacing.sm,
  },
}));
