import { useState } from 'react';
import { formatDueText, isOverdue } from '../../../../domain/dueText';
import { formatDayWithWeekday, formatShortDay } from '../../../../domain/timeText';
import { DueDateSheet } from '../../../components/DueDateSheet';
import { ItemLabel } from '../../../components/ItemLabel';
import { AppText, ChooserButton } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectToday } from '../../../store/selectors/device';
import type { SheetTileProps } from './SheetTileProps';

export function DueDateTile({ item, onOpen, onEdit, ...buttonProps }: SheetTileProps) {
  const today = useAppSelector(selectToday);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const overdueText = isOverdue(item, today) ? formatDueText(item, today) : null;
  const formatDueDay = overdueText ? formatShortDay : formatDayWithWeekday;
  const dueText = item.dueDate === null ? 'None' : formatDueDay(item.dueDate, today);

  return (
    <>
      <ChooserButton
        {...buttonProps}
        appearance="tile"
        label="Due date"
        text={overdueText ? `${dueText}, ${overdueText}` : dueText}
        isPlaceholder={item.dueDate === null}
        onPress={() => {
          onOpen();
          setIsSheetOpen(true);
        }}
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
      <DueDateSheet
        isVisible={isSheetOpen}
        subtitle={<ItemLabel itemKey={item.key} title={item.title} />}
        value={item.dueDate}
        onChange={dueDate => onEdit({ dueDate })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
