import { Picker } from '@react-native-picker/picker';
import { useContext, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Button } from './Button';
import { ChooserButton } from './ChooserButton';
import { RevealedView } from './FormScrollView';
import { InsideModalContext } from './ModalFrame';
import type { PlatformPickerProps } from './OverlayPicker';
import { Sheet } from './Sheet';

/**
 * The iOS picker is an inline wheel. On a screen it opens in a sheet, and Done applies the value.
 * Inside a modal it unfolds under its button, and applies each value that it stops on.
 */
export function WheelPicker({
  display,
  options,
  value,
  onChange,
  onOpen,
  style,
}: PlatformPickerProps) {
  const styles = useStyles();
  const isInline = useContext(InsideModalContext);
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);
  const confirmedValueRef = useRef<string | null>(null);

  const toggleWheel = () => {
    Keyboard.dismiss();
    setDraftValue(value);
    setIsOpen(!isOpen);
    if (!isOpen) {
      onOpen?.();
    }
  };

  const confirmDraft = () => {
    confirmedValueRef.current = draftValue;
    setIsOpen(false);
  };

  // Runs after the sheet has gone, because `onChange` may open another modal.
  const applyConfirmedValue = () => {
    if (confirmedValueRef.current !== null) {
      onChange(confirmedValueRef.current);
      confirmedValueRef.current = null;
    }
  };

  const wheel = (
    <Picker
      accessibilityLabel={display.label}
      selectedValue={isInline ? value : draftValue}
      onValueChange={nextValue => (isInline ? onChange(nextValue) : setDraftValue(nextValue))}
      style={styles.wheel}
      itemStyle={styles.item}
    >
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <>
      <ChooserButton {...display} isExpanded={isOpen} onPress={toggleWheel} style={style} />
      {isInline ? (
        isOpen && <RevealedView>{wheel}</RevealedView>
      ) : (
        <Sheet
          isVisible={isOpen}
          title={display.label}
          isScrollable={false}
          onClose={() => setIsOpen(false)}
          onHidden={applyConfirmedValue}
          footer={<Button label="Done" onPress={confirmDraft} />}
        >
          {wheel}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  wheel: { minWidth: 160 },
  item: { color: colors.text, fontSize: typography.title.fontSize },
}));
