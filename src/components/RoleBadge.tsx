import { ROLE_LABELS } from '../../domain/labels';
import type { Role } from '../../domain/models';
import { ROLE_TONES } from './roleAppearance';
import { Badge } from './ui';

export function RoleBadge({ role }: { role: Role }) {
  return <Badge label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />;
}
