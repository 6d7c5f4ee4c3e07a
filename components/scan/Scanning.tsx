// The camera with the answer to the latest code under it, whether that was seen or typed.
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { barcodeKey } from '@/catalog/finding/likeness';
import { SPACE } from '@/constants/theme';

import { BarcodeScanner } from '../camera/BarcodeScanner';
import { Button, Column, Labelled, Row, Text, TextField } from '../themed';
import type { ScanActions } from './scanActions';
import { ScanAnswer } from './ScanAnswer';

const LONGEST_TYPED = 20;

interface TypedCodeProps {
  onCode(code: string): void;
  onTyping(isTyping: boolean): void;
}

function TypedCode({ onCode, onTyping }: TypedCodeProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function lookUp(): void {
    const digits = typed.replace(/[\s-]/g, '');
    if (!barcodeKey(digits) || /\p{L}/u.test(digits))
      return setError('Enter the digits that stand under the bars.');
    setError(undefined);
    setTyped('');
    Keyboard.dismiss();
    onCode(digits);
  }

  return (
    <Labelled label="Or type the digits" error={error}>
      <Row>
        <TextField
          grow
          label="Barcode digits"
          value={typed}
          invalid={Boolean(error)}
          keyboardType="number-pad"
          returnKeyType="search"
          maxLength={LONGEST_TYPED}
          onChangeText={setTyped}
          onSubmitEditing={lookUp}
          onFocus={() => onTyping(true)}
          onBlur={() => onTyping(false)}
        />
        <Button label="Look up" onPress={lookUp} />
      </Row>
    </Labelled>
  );
}

export function Scanning({
  actions,
  onClose,
}: {
  actions: ScanActions;
  onClose(): void;
}): ReactNode {
  const [code, setCode] = useState<string>();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <BarcodeScanner onCode={setCode} isPaused={isTyping} onClose={() => onClose()}>
      <Column testID="scan-answer" role="status" aria-live="polite" gap={SPACE.gap}>
        {code ? (
          <ScanAnswer key={code} code={code} actions={actions} />
        ) : (
          <Text quiet centered>
            Hold a box’s barcode in the frame to see whether you own it.
          </Text>
        )}
      </Column>
      <TypedCode onCode={setCode} onTyping={setIsTyping} />
    </BarcodeScanner>
  );
}
