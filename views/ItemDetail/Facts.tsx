// The fields under an item's heading, each of which a tap edits.
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { displayValue } from '@/catalog/fields';
import { holdsFiles } from '@/catalog/fields/traits';
import { layoutOf } from '@/catalog/item/itemPage';
import type { FieldDef, MediaById, Value } from '@/catalog/types';
import { viewsOf } from '@/components/fields';
import { Row, Text, Touchable, type TouchableProps } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import type { ItemWithMedia } from '@/services/items';

export type EditField = (field: FieldDef) => void;

interface ValueProps {
  field: FieldDef;
  value: Value;
  onEdit: EditField;
}

interface FactsProps {
  shown: ItemWithMedia;
  fields: FieldDef[];
  onEdit: EditField;
}

/** What fits half the width of a small phone in two lines. */
const SHORT_VALUE = /^.{0,22}$/;
/** In points at the standard text size. Two columns on a narrower screen would break words and numbers. */
const ROOM_FOR_TWO = 290;
const SPOKEN_LENGTH = 2_000;
/** About what shows under a picture. The others are drawn once these are up. */
const FIRST_FACTS = 6;
const NO_MEDIA = {};

const styles = StyleSheet.create({
  controls: { width: '100%', padding: SPACE.tight, gap: SPACE.hair },
});

export function Editable({
  field,
  value,
  onEdit,
  ...rest
}: ValueProps & TouchableProps): ReactNode {
  const shown = displayValue(field, value, deviceLocale());
  return (
    <Touchable
      aria-label={`${field.name}: ${shown.slice(0, SPOKEN_LENGTH)}`}
      accessibilityHint="Edits it"
      borderRadius={RADIUS.control}
      onPress={() => onEdit(field)}
      {...rest}
    />
  );
}

const Fact = memo(function Fact({
  media,
  hasTwoColumns,
  ...editable
}: ValueProps & { media: MediaById; hasTwoColumns: boolean }): ReactNode {
  const { field, value } = editable;
  const { Display, hasControls } = viewsOf(field);
  const content = (
    <>
      <Text small quiet>
        {field.name}
      </Text>
      <Display field={field} value={value} media={media} />
    </>
  );
  if (hasControls) return <View style={styles.controls}>{content}</View>;
  const isShort = hasTwoColumns && SHORT_VALUE.test(displayValue(field, value, deviceLocale()));
  return (
    <Editable {...editable} width={isShort ? '50%' : '100%'} padding={SPACE.tight} gap={SPACE.hair}>
      {content}
    </Editable>
  );
});

const SomeFacts = memo(function SomeFacts({
  shown: { item, media },
  fields,
  onEdit,
  from,
  to,
}: FactsProps & { from: number; to?: number }): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const hasTwoColumns = Math.min(width, height) / fontScale >= ROOM_FOR_TWO;
  return layoutOf(item.values, fields)
    .facts.slice(from, to)
    .map((field, at) => (
      // Plain values are drawn over the last item's, which is quicker. Controls start afresh.
      <Fact
        key={viewsOf(field).hasControls ? item.id + field.id : at}
        field={field}
        value={item.values[field.id]!}
        media={holdsFiles(field) ? media : NO_MEDIA}
        hasTwoColumns={hasTwoColumns}
        onEdit={onEdit}
      />
    ));
});

export function Facts(props: FactsProps): ReactNode {
  const later = useAfterFrame<FactsProps | null>(props, null);
  const count = layoutOf(props.shown.item.values, props.fields).facts.length;
  if (!count) return null;
  return (
    <Row
      wrap
      alignItems="stretch"
      backgroundColor="card"
      borderRadius={RADIUS.card}
      gap={0}
      padding={SPACE.tight}
    >
      <SomeFacts {...props} from={0} to={FIRST_FACTS} />
      {later && count > FIRST_FACTS && <SomeFacts {...later} from={FIRST_FACTS} />}
    </Row>
  );
}
