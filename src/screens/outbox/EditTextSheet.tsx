import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { commentBodyField, messageBodyField } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { ItemLabel } from '../../components/ItemLabel';
import { Button, FormTextField, Notice, Sheet } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import type { OutboxEntry } from '../../store/outboxEntry';
import { resendWithBody } from '../../usecases/resendWrite';

const MESSAGE_FORM = {
  label: 'Message',
  limit: LIMITS.messageLength,
  resolver: zodResolver(z.object({ body: messageBodyField })),
};
const COMMENT_FORM = {
  label: 'Comment',
  limit: LIMITS.commentLength,
  resolver: zodResolver(z.object({ body: commentBodyField })),
};

interface EditTextSheetProps {
  /** A refused message or comment. Null hides the sheet. */
  entry: OutboxEntry | null;
  onClose(): void;
}

export function EditTextSheet({ entry, onClose }: EditTextSheetProps) {
  const dispatch = useAppDispatch();
  const { label, limit, resolver } =
    entry && 'mentions' in entry.write ? MESSAGE_FORM : COMMENT_FORM;
  const { control, formState, handleSubmit } = useForm({
    resolver,
    values: { body: entry && 'body' in entry.write ? entry.write.body : '' },
  });

  const resendEntry = handleSubmit(({ body }) => {
    if (entry) {
      dispatch(resendWithBody(entry, body));
    }
    onClose();
  });

  return (
    <Sheet
      isVisible={entry !== null}
      title={`Edit ${label.toLowerCase()}`}
      subtitle={entry && <ItemLabel itemKey={entry.itemKey} title={entry.itemTitle} />}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Send again" onPress={resendEntry} />}
    >
      <Notice kind="warning" message={entry?.failure?.message} />
      <FormTextField control={control} name="body" label={label} limit={limit} multiline />
    </Sheet>
  );
}
