import { useState, type ReactNode } from 'react';

import { excerptsOf, showSide, type FieldChange, type Sides } from '@/catalog/history/wording';
import { Column, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';

/** Two values this short share a line. */
const SHORT = 60;

/** One field's old and new value. Children stand at its right. */
export function ChangeLine({
  change,
  children,
}: {
  change: FieldChange;
  children?: ReactNode;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { field, pair } = change;
  const [before, after] = pair.map((side) => showSide(side, field, deviceLocale())) as Sides;
  const excerpts = excerptsOf(before, after);
  const [old, fresh] = isOpen ? [before, after] : excerpts;
  const parting = old.length + fresh.length > SHORT || /\n/.test(old + fresh) ? '\n' : ' ';
  return (
    <Row alignItems="flex-start">
      <Column flex={1}>
        <Text small quiet>
          {field.name}
        </Text>
        <Text accessibilityLabel={`From ${old} to ${fresh}`}>
          <Text quiet>{`${old}${parting}→ `}</Text>
          {fresh}
        </Text>
        {(excerpts[0] !== before || excerpts[1] !== after) && (
          <Touchable
            aria-label={`${isOpen ? 'Show less' : 'Show all'} of ${field.name}`}
            alignSelf="flex-start"
            justifyContent="center"
            paddingRight={SPACE.tight}
            borderRadius={RADIUS.control}
            onPress={() => setIsOpen(!isOpen)}
          >
            <Text small color="link">
              {isOpen ? 'Show less' : 'Show all'}
            </Text>
          </Touchable>
        )}
      </Column>
      {children}
    </Row>
  );
}
