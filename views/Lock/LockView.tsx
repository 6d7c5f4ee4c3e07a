// Its questions are steps of this screen, because ordinary dialogs sit underneath the lock.
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { PinField } from '@/components/PinField';
import { Problem } from '@/components/Problem';
import { Screen, ScrollBody } from '@/components/Screen';
import { Button, Column, Icon, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { leaveApp, useBackPress } from '@/device/input/useBackPress';
import { usePinGate } from '@/hooks/usePin';
import { useSubmit } from '@/hooks/useSubmit';

interface LockViewProps {
  onUnlock(): void;
  onWipe(): Promise<void>;
}

function PinEntry({ onUnlock, onForgot }: { onUnlock(): void; onForgot(): void }): ReactNode {
  const gate = usePinGate();
  const [pin, setPin] = useState('');
  const isWaiting = gate.waitSeconds > 0;
  const { submit, failure } = useSubmit(async () => {
    setPin('');
    if (await gate.tryPin(pin)) onUnlock();
  });
  return (
    <>
      <Text heading centered role="heading" aria-level={2}>
        Enter your PIN
      </Text>
      <PinField
        key={String(isWaiting)}
        label="PIN"
        autoFocus
        value={pin}
        error={gate.error}
        waitSeconds={gate.waitSeconds}
        blurOnSubmit={false}
        onChangeText={setPin}
        onSubmitEditing={() => submit()}
      />
      <Problem error={failure} />
      <Button
        label="Unlock"
        icon="lock-open"
        tone="confirm"
        disabled={isWaiting}
        onPress={() => submit()}
      />
      <Button label="Forgot PIN" tone="clear" onPress={onForgot} />
    </>
  );
}

export function LockView({ onUnlock, onWipe }: LockViewProps): ReactNode {
  const [step, setStep] = useState<'pin' | 'warned' | 'final'>('pin');
  const wiping = useSubmit(onWipe);
  useBackPress(true, () => (step === 'pin' ? leaveApp() : setStep('pin')));
  // Whoever comes back expects the PIN box, and must not meet the last erase button in its place.
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => setStep('pin'));
    return () => leaving.remove();
  }, []);
  const keep = (
    <Button
      label="Keep my data"
      tone="neutral"
      disabled={wiping.isBusy}
      onPress={() => setStep('pin')}
    />
  );

  return (
    <Screen title="Locked" left={null}>
      <ScrollBody>
        <Column
          gap={SPACE.inset}
          paddingTop={SPACE.page}
          width="100%"
          maxWidth={360}
          alignSelf="center"
        >
          <Column alignItems="center">
            <Icon name={step === 'pin' ? 'lock-closed' : 'warning'} size={40} color="quiet" />
          </Column>
          {step === 'pin' && <PinEntry onUnlock={onUnlock} onForgot={() => setStep('warned')} />}
          {step === 'warned' && (
            <>
              <Text heading centered role="heading" aria-level={2}>
                Erase all data?
              </Text>
              <Text centered>
                A forgotten PIN cannot be recovered. The only way in is to erase every collection,
                photo and recording. You can restore a backup afterwards.
              </Text>
              {keep}
              <Button label="Erase all data" tone="danger" onPress={() => setStep('final')} />
            </>
          )}
          {step === 'final' && (
            <>
              <Text heading centered role="heading" aria-level={2}>
                This cannot be undone
              </Text>
              {/* Not where the first confirmation was, so that a double tap cannot give both. */}
              <Button
                label="Yes, erase everything"
                tone="danger"
                disabled={wiping.isBusy}
                onPress={() => wiping.submit()}
              />
              <Text centered>Everything in this app will be erased from this device now.</Text>
              <Problem error={wiping.failure} />
              {keep}
            </>
          )}
        </Column>
      </ScrollBody>
    </Screen>
  );
}
