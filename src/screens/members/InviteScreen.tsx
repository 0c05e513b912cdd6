import { useState } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { AdminGate } from './AdminGate';
import { InviteForm } from './invite/InviteForm';
import { InviteResults, type InvitationBatch } from './invite/InviteResults';

export function InviteScreen({ route }: StackScreenProps<'Invite'>) {
  const [batch, setBatch] = useState<InvitationBatch | null>(null);
  return (
    <AdminGate>
      {batch ? (
        <InviteResults batch={batch} onInviteMore={() => setBatch(null)} />
      ) : (
        <InviteForm initialProjectIds={route.params?.projectIds ?? []} onSent={setBatch} />
      )}
    </AdminGate>
  );
}
