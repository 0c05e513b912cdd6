import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FormScrollView } from './FormScrollView';
import { ModalFrame } from './ModalFrame';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDanger?: boolean;
  /** Shows a spinner, and keeps the dialog open until the request settles. */
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
  onConfirm(): void;
  onCancel(): void;
  onHidden?(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDanger,
  isBusy,
  isConfirmDisabled,
  error,
  onConfirm,
  onCancel,
  onHidden,
  children,
}: ConfirmDialogProps) {
  const styles = useStyles();
  return (
    <ModalFrame
      position="center"
      isVisible={isVisible}
      label={title}
      onRequestClose={isBusy ? noop : onCancel}
      onHidden={onHidden}
    >
      <View style={styles.dialog}>
        <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            {!!message && <AppText color="secondary">{message}</AppText>}
          </View>
          {children}
          <Notice kind="error" message={error} />
          <ButtonRow>
            <Button
              variant="secondary"
              tone="neutral"
              label={cancelLabel}
              isDisabled={isBusy}
              onPress={onCancel}
            />
            <Button
              variant={isDanger ? 'danger' : 'primary'}
              label={confirmLabel}
              isBusy={isBusy}
              isDisabled={isConfirmDisabled}
              onPress={onConfirm}
            />
          </ButtonRow>
        </FormScrollView>
      </View>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.dialog,
    backgroundColor: colors.modal,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.lg, padding: 20 },
  texts: { gap: spacing.sm },
}));
