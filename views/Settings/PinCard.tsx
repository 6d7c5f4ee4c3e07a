import { useRef, useState, type ReactNode } from 'react';
import type { TextInputInstance } from 'react-native';

import { pinError } from '@/catalog/lock/pinRules';
import { Dialog, present } from '@/components/overlay';
import { PinField } from '@/components/PinField';
import { Problem } from '@/components/Problem';
import { Button, Row, Text } from '@/components/themed';
import { useHasPin, usePinGate, useReplacePin } from '@/hooks/usePin';
import { useSubmit } from '@/hooks/useSubmit';

import { SettingsCard } from './SettingsCard';

const TITLES = { set: 'Set PIN', change: 'Change PIN', remove: 'Remove PIN' };
type Entries = Record<'current' | 'next' | 'repeated', string>;

function PinDialog({
  purpose,
  onClose,
}: {
  purpose: keyof typeof TITLES;
  onClose(): void;
}): ReactNode {
  const gate = usePinGate();
  const replacePin = useReplacePin();
  const [typed, setTyped] = useState<Entries>({ current: '', next: '', repeated: '' });
  const [errors, setErrors] = useState<Partial<Entries>>({});
  const nextBox = useRef<TextInputInstance>(null);
  const repeatBox = useRef<TextInputInstance>(null);
  const [asksCurrent, asksNext] = [purpose !== 'set', purpose !== 'remove'];

  const { submit, failure } = useSubmit(async () => {
    const found: Partial<Entries> = asksNext
      ? {
          next: pinError(typed.next),
          repeated: typed.repeated === typed.next ? undefined : 'The two PINs differ.',
        }
      : {};
    setErrors(found);
    if (Object.values(found).some(Boolean)) return;
    if (asksCurrent && !(await gate.tryPin(typed.current))) return;
    await replacePin(typed.current, asksNext ? typed.next : null);
    onClose();
  });

  const entry = (name: keyof Entries) => ({
    value: typed[name],
    error: errors[name],
    onChangeText: (text: string) => setTyped((all) => ({ ...all, [name]: text })),
    blurOnSubmit: false,
  });

  return (
    <Dialog
      title={TITLES[purpose]}
      onClose={onClose}
      actions={
        <Row wrap>
          <Button grow label="Cancel" tone="neutral" onPress={onClose} />
          <Button
            grow
            label={asksNext ? 'Save PIN' : 'Remove'}
            tone={asksNext ? 'confirm' : 'danger'}
            disabled={gate.waitSeconds > 0}
            onPress={() => submit()}
          />
        </Row>
      }
    >
      {asksCurrent && (
        <PinField
          label="Current PIN"
          autoFocus
          waitSeconds={gate.waitSeconds}
          {...entry('current')}
          onSubmitEditing={() => (nextBox.current ? nextBox.current.focus() : submit())}
          error={gate.error}
        />
      )}
      {asksNext && (
        <>
          <PinField
            label="New PIN"
            autoFocus={!asksCurrent}
            {...entry('next')}
            ref={nextBox}
            onSubmitEditing={() => repeatBox.current?.focus()}
          />
          <PinField
            label="Repeat PIN"
            {...entry('repeated')}
            ref={repeatBox}
            onSubmitEditing={() => submit()}
          />
          <Text small quiet>
            Use 4 to 6 digits. If you forget it, the only way back in erases everything, so make a
            backup first.
          </Text>
        </>
      )}
      <Problem error={failure} />
    </Dialog>
  );
}

export function PinCard(): ReactNode {
  const purposes = useHasPin() ? (['change', 'remove'] as const) : (['set'] as const);
  return (
    <SettingsCard
      title="PIN"
      help="Asked for at launch and after a minute away. It locks the screen and does not encrypt your data."
    >
      <Row wrap>
        {purposes.map((purpose) => (
          <Button
            key={purpose}
            grow
            label={TITLES[purpose]}
            icon={purpose === 'remove' ? 'lock-open' : 'lock-closed'}
            onPress={() =>
              void present((close) => <PinDialog purpose={purpose} onClose={() => close()} />)
            }
          />
        ))}
      </Row>
    </SettingsCard>
  );
}
