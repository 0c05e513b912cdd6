import { useState } from 'react';
import type { WeekStart } from '../../../domain/calendar';
import { isAdmin } from '../../../domain/rights';
import { OperationDialog, type OperationPrompt } from '../../components/OperationDialog';
import { ListGroup, ListRow } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { selectWeekStart } from '../../store/selectors/device';

const DAY_NAMES: Record<WeekStart, string> = { mon: 'Monday', sun: 'Sunday' };

function createWeekStartPrompt(weekStart: WeekStart): OperationPrompt {
  const dayName = DAY_NAMES[weekStart];
  return {
    operation: { name: 'setWeekStart', input: { weekStart } },
    title: `Start weeks on ${dayName}?`,
    message:
      'This applies to everyone at once. It decides which days are open for logging time, and how dashboards count a week.',
    confirmLabel: `Use ${dayName}`,
    successMessage: `Weeks now start on ${dayName}`,
  };
}

export function WeekStartSetting() {
  const canChange = isAdmin(useProfile());
  const weekStart = useAppSelector(selectWeekStart);
  const [prompt, setPrompt] = useState<OperationPrompt | null>(null);
  const openWeekStartPrompt = () =>
    setPrompt(createWeekStartPrompt(weekStart === 'mon' ? 'sun' : 'mon'));

  return (
    <>
      <ListGroup title="Organization">
        <ListRow
          icon="calendar-outline"
          title="Week starts on"
          subtitle={canChange ? undefined : 'Only an admin can change it'}
          value={DAY_NAMES[weekStart]}
          onPress={canChange ? openWeekStartPrompt : undefined}
        />
      </ListGroup>
      <OperationDialog prompt={prompt} onClose={() => setPrompt(null)} />
    </>
  );
}
