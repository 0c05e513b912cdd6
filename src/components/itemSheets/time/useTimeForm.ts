import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { calendarDayField, noteField } from '../../../../domain/fields';
import { entryHoursTextField } from '../../../../domain/hours';
import { getDailyCapError, getEntryDateError } from '../../../../domain/timeEntries';
import { useAppSelector } from '../../../hooks/useStore';
import { selectToday, selectWeekStart } from '../../../store/selectors/device';
import { selectCountedWeekRows } from '../../../store/selectors/timeEntries';
import type { TimeValues } from './useTimeSheetSubject';

const DEFAULT_HOURS = 1;

/** Checks the server's week and daily cap rules before queuing, so that they also hold offline. */
export function useTimeForm(initialValues?: TimeValues, timeEntryId?: string) {
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const weekRows = useAppSelector(selectCountedWeekRows);

  const dateField = calendarDayField.superRefine((date, context) => {
    const message = getEntryDateError(date, today, weekStart);
    if (message) {
      context.addIssue(message);
    }
  });
  const formSchema = z
    .object({ date: dateField, hours: entryHoursTextField, note: noteField })
    .superRefine((values, context) => {
      const message = getDailyCapError({ ...values, id: timeEntryId }, weekRows);
      if (message) {
        context.addIssue({ code: 'custom', path: ['hours'], message });
      }
    });

  const { date, hours, note } = initialValues ?? { date: today, hours: DEFAULT_HOURS, note: '' };
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { date, hours: String(hours), note },
  });
}
