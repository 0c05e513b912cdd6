import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** The selected calendar day, as `YYYY-MM-DD`. */
  value: string;
  onSelect(day: string): void;
  /** Called when a platform dialog closes without a selection. */
  onDismiss(): void;
}

/**
 * Mounted while the user picks a day. It renders an inline calendar, or opens the platform's
 * dialog on mount, so it is safe inside a sheet.
 */
export type DatePicker = ComponentType<DatePickerProps>;
