import { useState, type ReactNode } from 'react';

import { showSide, type FieldChange } from '@/catalog/history/wording';
import { Column, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';

/** Two values this short share a line. */
const SHORT = 60;
/** A longer value is cut until it is tapped. */
const LONG = 160;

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
  const [old, fresh] = pair.map((side) => showSide(side, field, deviceLocale())) as [
    string,
    string,
  ];
  const cut = (text: string) => (isOpen || text.length <= LONG ? text : `${text.slice(0, LONG)}…`);
  const parting = old.length + fresh.length > SHORT || /\n/.test(old + fresh) ? '\n' : ' ';
  return (
    <Row>
      <Column flex={1}>
        <Text small quiet>
          {field.name}
        </Text>
        <Text accessibilityLabel={`From ${cut(old)} to ${cut(fresh)}`}>
          <Text quiet>{`${cut(old)}${parting}→ `}</Text>
          {cut(fresh)}
        </Text>
        {Math.max(old.length, fresh.length) > LONG && (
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
