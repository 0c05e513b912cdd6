import type { ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useBottomInset } from './useBottomInset';
import { useDragToClose } from './useDragToClose';

const MAX_HEIGHT_RATIO = 0.85;

export interface SheetPanelProps {
  title: string;
  /** Text, or text with nested spans. */
  subtitle?: ReactNode;
  /** Takes the maximum height whatever the content, as a virtualized or filtered list needs. */
  isFullHeight?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The surface of a sheet, with its draggable header. */
export function SheetPanel({ title, subtitle, isFullHeight, onClose, children }: SheetPanelProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { translateY, panHandlers } = useDragToClose(onClose);

  return (
    <Animated.View
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { maxHeight, paddingBottom: bottomInset, transform: [{ translateY }] },
      ]}
    >
      <View {...panHandlers}>
        <View style={styles.handle} />
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="title"
              selectable={false}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
            {!!subtitle && (
              <AppText
                variant="small"
                color="faint"
                selectable={false}
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
        </View>
      </View>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.modal,
  },
  fullHeight: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1 },
}));
