import { useState } from 'react';
import { AdminGate } from './AdminGate';
import { InviteForm } from './invite/InviteForm';
import { InviteResults, type InvitationBatch } from './invite/InviteResults';

export function InviteScreen() {
  const [batch, setBatch] = useState<InvitationBatch | null>(null);
  return (
    <AdminGate>
      {batch ? (
        <InviteResults batch={batch} onInviteMore={() => setBatch(null)} />
      ) : (
        <InviteForm onSent={setBatch} />
      )}
    </AdminGate>
  );
}
