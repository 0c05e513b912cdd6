import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { DiscardPrompt } from './DiscardPrompt';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FormScrollView } from './FormScrollView';
import { ModalFrame } from './ModalFrame';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** Called after the sheet has gone, when another modal can be shown. */
  onHidden?(): void;
  /** Asks before the user closes the sheet and loses typed text. */
  isDirty?: boolean;
  /** Keeps the sheet open until its request settles, so that a failure is shown. */
  isBusy?: boolean;
  /** Pass `false` when `children` bring their own list. They then have no padding. */
  isScrollable?: boolean;
  /** Stays in view under the body and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Sheet({
  isVisible,
  onClose,
  onHidden,
  isDirty,
  isBusy,
  isScrollable = true,
  footer,
  contentStyle,
  children,
  ...panelProps
}: SheetProps) {
  const styles = useStyles();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard && !(isVisible && isDirty)) {
    setIsConfirmingDiscard(false);
  }

  const requestClose = () => {
    if (isBusy) {
      return;
    }
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  };
  const footerContent = isConfirmingDiscard ? (
    <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  return (
    <ModalFrame
      position="bottom"
      isVisible={isVisible}
      label={panelProps.title}
      onRequestClose={requestClose}
      onHidden={onHidden}
    >
      <SheetPanel {...panelProps} onClose={requestClose}>
        {isScrollable ? (
          <FormScrollView
            alwaysBounceVertical={false}
            overflowStyle={styles.overflowing}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, contentStyle]}>{children}</View>
        )}
        {!!footerContent && <View style={styles.footer}>{footerContent}</View>}
      </SheetPanel>
      <DoubleTapGuard key={String(isConfirmingDiscard)} />
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  overflowing: { borderBottomWidth: 1, borderBottomColor: colors.line },
  content: { flexGrow: 1, flexShrink: 1 },
  scrollContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
