import { PRIORITY_LABELS } from '../../domain/labels';
import type { Priority } from '../../domain/models';
import { IconLabel } from './IconLabel';
import { PRIORITY_APPEARANCE } from './itemAppearance';

export function PriorityLabel({ priority }: { priority: Priority }) {
  const { icon, tone } = PRIORITY_APPEARANCE[priority];
  return <IconLabel icon={icon} label={PRIORITY_LABELS[priority]} color={tone} />;
}
