import type { ReactNode } from 'react';

import { givenBarcode } from '@/catalog/editor/givenFigure';
import { barcodeKey, likenessOf } from '@/catalog/finding/likeness';
import { Button, Icon, IconButton, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useObservable } from '@/hooks/useObservable';
import type { EditorSession } from '@/services/editor/session';

function Offer({ session, digits }: { session: EditorSession; digits: string }): ReactNode {
  const held = useObservable(session.draft, () => {
    const fields = session.fields.filter(({ role }) => role === 'barcode');
    return likenessOf(session.read(fields).values, fields).barcode;
  });
  if (barcodeKey(held) === barcodeKey(digits)) return null;
  const decline = () => session.attachments.seenBarcode.set(null);
  function use(): void {
    session.fillFrom(givenBarcode(digits));
    decline();
  }
  return (
    <Row testID="barcode-offer" paddingLeft={SPACE.tight}>
      <Icon name="barcode" />
      <Text
        small
        flex={1}
        role="status"
        aria-live="polite"
      >{`Barcode ${digits} is in the photo`}</Text>
      <Button
        small
        label={held ? 'Replace' : 'Keep'}
        aria-label={`${held ? 'Replace' : 'Keep'} barcode`}
        onPress={use}
      />
      <IconButton label="Ignore barcode" icon="close" onPress={decline} />
    </Row>
  );
}

/** Offers the barcode that the camera saw in a shot, unless the item has it already. */
export function BarcodeOffer({ session }: { session: EditorSession }): ReactNode {
  const digits = useObservable(session.attachments.seenBarcode);
  return digits && <Offer session={session} digits={digits} />;
}
