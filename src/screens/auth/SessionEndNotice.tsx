import type { ComponentProps } from 'react';
import { Notice } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import type { SessionEndReason } from '../../store/slices/session';

const NOTICES: Record<SessionEndReason, ComponentProps<typeof Notice>> = {
  deactivated: {
    kind: 'warning',
    message: 'You were signed out because your account was deactivated. Ask your admin.',
  },
  unauthenticated: {
    kind: 'info',
    message: 'Your sign-in has expired, perhaps after a password reset. Sign in again.',
  },
  accountDeleted: { kind: 'success', message: 'Your account was deleted.' },
};

export function SessionEndNotice() {
  const endReason = useAppSelector(state => state.session.endReason);
  return endReason && <Notice {...NOTICES[endReason]} />;
}
