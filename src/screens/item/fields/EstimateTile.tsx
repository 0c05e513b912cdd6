import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { formatHours } from '../../../../domain/hours';
import { itemFormSchema, toItemFormValues } from '../../../../domain/itemForm';
import { ItemLabel } from '../../../components/ItemLabel';
import {
  Button,
  ButtonRow,
  Chip,
  ChipRow,
  ChooserButton,
  FormTextField,
  Sheet,
} from '../../../components/ui';
import type { SheetTileProps } from './SheetTileProps';

const SUGGESTED_HOURS = [1, 2, 4, 8, 16];
const resolver = zodResolver(itemFormSchema.pick({ estimateHours: true }));

export function EstimateTile({ item, onOpen, onEdit, ...buttonProps }: SheetTileProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, formState, handleSubmit, reset } = useForm({ resolver });

  const openSheet = () => {
    onOpen();
    reset({ estimateHours: toItemFormValues(item).estimateHours });
    setIsSheetOpen(true);
  };

  const saveEstimate = (estimateHours: number | null) => {
    setIsSheetOpen(false);
    if (estimateHours !== item.estimateHours) {
      onEdit({ estimateHours });
    }
  };
  const submitForm = handleSubmit(({ estimateHours }) => saveEstimate(estimateHours));

  return (
    <>
      <ChooserButton
        {...buttonProps}
        appearance="tile"
        label="Estimate"
        text={item.estimateHours === null ? 'None' : formatHours(item.estimateHours)}
        isPlaceholder={item.estimateHours === null}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetOpen}
        title="Estimate"
        subtitle={<ItemLabel itemKey={item.key} title={item.title} />}
        isDirty={formState.isDirty}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <ButtonRow>
            {item.estimateHours !== null && (
              <Button
                variant="secondary"
                tone="red"
                label="Remove"
                onPress={() => saveEstimate(null)}
              />
            )}
            <Button label="Set estimate" onPress={submitForm} />
          </ButtonRow>
        }
      >
        <ChipRow label="Suggested estimates" isWrapping>
          {SUGGESTED_HOURS.map(hours => (
            <Chip key={hours} label={formatHours(hours)} onPress={() => saveEstimate(hours)} />
          ))}
        </ChipRow>
        <FormTextField
          control={control}
          name="estimateHours"
          label="Hours"
          placeholder="For example 2.5"
          inputMode="decimal"
          selectTextOnFocus
          onSubmitEditing={() => submitForm()}
        />
      </Sheet>
    </>
  );
}
