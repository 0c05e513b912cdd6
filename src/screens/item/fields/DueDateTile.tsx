import { useState } from 'react';
import type { CalendarDay } from '../../../../domain/calendar';
import { formatDueText, isOverdue } from '../../../../domain/dueText';
import { formatDayWithWeekday, formatShortDay } from '../../../../domain/timeText';
import { IS_DATE_PICKER_DIALOG } from '../../../components/datePickerMode';
import { ItemLabel } from '../../../components/ItemLabel';
import { AppText, Button, ButtonRow, ChooserButton, Sheet } from '../../../components/ui';
import { DueDateShortcuts } from '../../../components/DueDateShortcuts';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import { selectToday } from '../../../store/selectors/device';
import type { SheetTileProps } from './SheetTileProps';

export function DueDateTile({ item, onOpen, onEdit, ...buttonProps }: SheetTileProps) {
  const { DatePicker } = useServices();
  const today = useAppSelector(selectToday);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [draftDay, setDraftDay] = useState(today);
  const overdueText = isOverdue(item, today) ? formatDueText(item, today) : null;
  const formatDueDay = overdueText ? formatShortDay : formatDayWithWeekday;
  const dueText = item.dueDate === null ? 'None' : formatDueDay(item.dueDate, today);

  const openSheet = () => {
    onOpen();
    setDraftDay(item.dueDate ?? today);
    setIsSheetOpen(true);
  };

  const saveDueDate = (dueDate: CalendarDay | null) => {
    setIsDialogOpen(false);
    setIsSheetOpen(false);
    if (dueDate !== item.dueDate) {
      onEdit({ dueDate });
    }
  };

  const mainAction = IS_DATE_PICKER_DIALOG
    ? { label: 'Choose a date', onPress: () => setIsDialogOpen(true) }
    : {
        label: `Set ${formatDayWithWeekday(draftDay, today)}`,
        onPress: () => saveDueDate(draftDay),
      };

  return (
    <>
      <ChooserButton
        {...buttonProps}
        appearance="tile"
        label="Due date"
        text={overdueText ? `${dueText}, ${overdueText}` : dueText}
        isPlaceholder={item.dueDate === null}
        onPress={openSheet}
      >
        {overdueText && (
          <AppText variant="bodyMedium" color="red">
            {`${dueText}\n`}
            <AppText variant="metaMedium" color="red">
              {overdueText}
            </AppText>
          </AppText>
        )}
      </ChooserButton>
      <Sheet
        isVisible={isSheetOpen}
        title="Due date"
        subtitle={<ItemLabel itemKey={item.key} title={item.title} />}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <ButtonRow>
            {item.dueDate !== null && (
              <Button
                variant="secondary"
                tone="red"
                label="Remove"
                onPress={() => saveDueDate(null)}
              />
            )}
            <Button {...mainAction} />
          </ButtonRow>
        }
      >
        <DueDateShortcuts onSelect={saveDueDate} />
        {!IS_DATE_PICKER_DIALOG && (
          <DatePicker
            value={draftDay}
            onSelect={setDraftDay}
            onDismiss={() => setIsSheetOpen(false)}
          />
        )}
      </Sheet>
      {isDialogOpen && (
        <DatePicker
          value={draftDay}
          onSelect={saveDueDate}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
