import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import type { LabelledAction } from './types';

export interface SheetAction extends LabelledAction {
  icon?: IconName;
  isDanger?: boolean;
  /** Runs the action at once, so that its screen opens while the menu closes. */
  opensScreen?: boolean;
  /** Disables the action, and is shown under its label. */
  disabledReason?: string;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'subtitle' | 'onClose' | 'onHidden'
> {
  actions: readonly SheetAction[];
}

/** A menu. By default an action runs after the menu has gone, so it may open another modal. */
export function ActionSheet({ actions, onHidden, ...sheetProps }: ActionSheetProps) {
  const chosenActionRef = useRef<SheetAction | null>(null);

  const chooseAction = (action: SheetAction) => {
    sheetProps.onClose();
    if (action.opensScreen) {
      action.onPress();
    } else {
      chosenActionRef.current = action;
    }
  };

  const runChosenAction = () => {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    onHidden?.();
    action?.onPress();
  };

  return (
    <Sheet {...sheetProps} onHidden={runChosenAction} contentStyle={styles.menu}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.disabledReason}
          icon={action.icon}
          isDanger={action.isDanger}
          isDisabled={Boolean(action.disabledReason)}
          hasChevron={false}
          onPress={() => chooseAction(action)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 0, paddingHorizontal: 0 },
});
