import type { PropsWithChildren } from 'react';
import { isAdmin } from '../../../domain/rights';
import { AccessGate } from '../../components/AccessGate';
import { useProfile } from '../../hooks/useProfile';

export function AdminGate({ children }: PropsWithChildren) {
  return <AccessGate hasAccess={isAdmin(useProfile())}>{children}</AccessGate>;
}
