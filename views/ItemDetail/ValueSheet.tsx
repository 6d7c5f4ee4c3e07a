import { useState, type ReactNode } from 'react';

import { fieldLabel } from '@/components/fields/fieldLabel';
import { LoneInput } from '@/components/fields/LoneInput';
import { Sheet } from '@/components/overlay';
import { Problem } from '@/components/Problem';
import { Button } from '@/components/themed';
import { useRefresh } from '@/hooks/queryClient';
import { useObservable } from '@/hooks/useObservable';
import { useSubmit } from '@/hooks/useSubmit';
import type { FieldEdit } from '@/services/editor/fieldEdit';

/** Changes one value on the item's page. */
export function ValueSheet({ edit, onClose }: { edit: FieldEdit; onClose(): void }): ReactNode {
  const refresh = useRefresh();
  const [title] = useState(() => fieldLabel(edit.field));
  const [showsError, setShowsError] = useState(false);
  const isTouched = useObservable(edit.session.draft, () => edit.isTouched);
  const { submit, failure } = useSubmit(async () => {
    if ((await edit.save()) === 'refused') return setShowsError(true);
    await refresh();
    onClose();
  });
  return (
    <Sheet
      title={title}
      closeLabel="Cancel"
      isPinned={isTouched}
      onClose={() => void edit.abandon().then(onClose)}
    >
      <LoneInput edit={edit} showsError={showsError} submitKey="done" onSubmit={() => submit()} />
      <Problem error={failure} />
      <Button label="Save" icon="checkmark" tone="confirm" onPress={() => submit()} />
    </Sheet>
  );
}
