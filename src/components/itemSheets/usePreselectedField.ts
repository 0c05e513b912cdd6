import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

/**
 * A form field that follows `preselection`, whose data may still be loading, until the user changes
 * it. Call `commitValue` before submitting: it gives the form the value shown, which a retry repeats.
 */
export function usePreselectedField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>(
  control: Control<Values, unknown, Output>,
  name: Name,
  preselection: FieldPathValue<Values, Name>,
) {
  const { field } = useController({ control, name });
  const [isCommitted, setIsCommitted] = useState(false);
  const value = isCommitted ? field.value : preselection;

  const changeValue = (nextValue: typeof value) => {
    setIsCommitted(true);
    field.onChange(nextValue);
  };
  return { value, changeValue, commitValue: () => changeValue(value) };
}
