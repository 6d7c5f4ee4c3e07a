import { useState, type ReactNode } from 'react';

import { useSubmit } from '@/hooks/useSubmit';
import { describeError } from '@/utils/errors';

import { Button, Labelled, Row, TextField } from '../themed';
import { Dialog } from './Dialog';

interface NameDialogProps {
  title: string;
  label: string;
  action: string;
  initial?: string;
  onChange?(name: string): void;
  /** What it throws is shown under the input, and the dialog stays. */
  onSubmit(name: string): unknown;
  onClose(): void;
  children?: ReactNode;
}

export function NameDialog({
  title,
  label,
  action,
  initial = '',
  onChange,
  onSubmit,
  onClose,
  children,
}: NameDialogProps): ReactNode {
  const [name, setName] = useState(initial);
  const { submit, failure, reset } = useSubmit(async () => {
    await onSubmit(name);
    onClose();
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Row wrap>
          <Button label="Cancel" tone="neutral" grow onPress={onClose} />
          <Button label={action} tone="confirm" grow onPress={() => submit()} />
        </Row>
      }
    >
      <Labelled label={label} error={failure ? describeError(failure) : undefined}>
        <TextField
          label={label}
          autoFocus
          value={name}
          invalid={Boolean(failure)}
          returnKeyType="done"
          onChangeText={(typed) => {
            setName(typed);
            if (failure) reset();
            onChange?.(typed);
          }}
          onSubmitEditing={() => submit()}
        />
      </Labelled>
      {children}
    </Dialog>
  );
}
