// One item: its pictures, what tells it apart, and then its other fields.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { showDayOf } from '@/catalog/values/calendar';
import { displayValue } from '@/catalog/fields';
import { layoutOf } from '@/catalog/item/itemPage';
import { fieldsHolding, mediaIdsIn, subtitleOf, titleOf } from '@/catalog/item/items';
import type { FieldDef, Media, MediaById, Value, Values } from '@/catalog/types';
import { viewsOf } from '@/components/fields';
import { Gallery } from '@/components/media/Gallery';
import { ItemFace } from '@/components/media/ItemFace';
import { recordsOf, slidesOf } from '@/components/media/slides';
import {
  Button,
  Card,
  Column,
  Labelled,
  Row,
  Text,
  Touchable,
  type TouchableProps,
} from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import type { ItemWithMedia } from '@/services/items';

interface ItemPageProps extends Pick<ItemWithMedia, 'item' | 'media'> {
  fields: FieldDef[];
  onEdit(field: FieldDef): void;
  onMakeCover(photo: Media): void;
}

type Edit = ItemPageProps['onEdit'];

/** What fits half the width of a small phone in two lines. */
const SHORT_VALUE = /^.{0,22}$/;
const SPOKEN_LENGTH = 2_000;
const FACE_HEIGHT = 216;

const styles = StyleSheet.create({
  face: { width: '100%', height: FACE_HEIGHT, borderRadius: RADIUS.card },
});

interface EditableProps extends TouchableProps {
  field: FieldDef;
  value: Value;
  onEdit: Edit;
}

function Editable({ field, value, onEdit, ...rest }: EditableProps): ReactNode {
  const shown = displayValue(field, value, deviceLocale());
  return (
    <Touchable
      aria-label={`${field.name}: ${shown.slice(0, SPOKEN_LENGTH)}`}
      accessibilityHint="Opens the editor at this field"
      borderRadius={RADIUS.control}
      onPress={() => onEdit(field)}
      {...rest}
    />
  );
}

function Fact({ media, ...editable }: EditableProps & { media: MediaById }): ReactNode {
  const { field, value } = editable;
  const { Display, hasControls } = viewsOf(field);
  const content = (
    <Labelled label={field.name}>
      <Display field={field} value={value} media={media} />
    </Labelled>
  );
  if (hasControls) {
    return (
      <Column width="100%" padding={SPACE.tight}>
        {content}
      </Column>
    );
  }
  const isShort = SHORT_VALUE.test(displayValue(field, value, deviceLocale()));
  return (
    <Editable {...editable} width={isShort ? '50%' : '100%'} padding={SPACE.tight}>
      {content}
    </Editable>
  );
}

function Faceplate({
  values,
  fields,
  onEdit,
}: {
  values: Values;
  fields: FieldDef[];
  onEdit: Edit;
}): ReactNode {
  const [photos] = fieldsHolding('photo', fields);
  return (
    <Column>
      <ItemFace values={values} fields={fields} size={FACE_HEIGHT * 0.8} style={styles.face} />
      {photos && (
        <Button
          small
          label="Add a photo"
          icon="camera"
          tone="card"
          position="absolute"
          right={SPACE.tight}
          bottom={SPACE.tight}
          onPress={() => onEdit(photos)}
        />
      )}
    </Column>
  );
}

export function ItemPage({
  item: { id: itemId, values, createdAt, updatedAt },
  media,
  fields,
  onEdit,
  onMakeCover,
}: ItemPageProps): ReactNode {
  const locale = deviceLocale();
  const { gallery, series, number, condition, facts } = layoutOf(values, fields);
  const slides = gallery.flatMap((field) =>
    slidesOf(field.name, recordsOf(mediaIdsIn(values, [field]), media)),
  );
  const editing = (field: FieldDef) => ({ field, value: values[field.id]!, onEdit });
  const Condition = condition && viewsOf(condition).Display;
  const [added, edited] = [createdAt, updatedAt].map((instant) => showDayOf(instant, locale));
  const subtitle = subtitleOf(values, fields, locale);
  const subtitleField = series ?? number;

  return (
    <>
      {slides.length ? (
        <Gallery
          key={mediaIdsIn(values, gallery).join()}
          slides={slides}
          share={1 / 2}
          onMakeCover={onMakeCover}
        />
      ) : (
        <Faceplate values={values} fields={fields} onEdit={onEdit} />
      )}
      <Column>
        <Text heading role="heading" aria-level={2} userSelect="text">
          {titleOf(values, { fields })}
        </Text>
        <Row wrap justifyContent="space-between" rowGap={0} columnGap={SPACE.inset}>
          {subtitleField && (
            <Editable
              {...editing(subtitleField)}
              aria-label={subtitle}
              justifyContent="center"
              flexShrink={1}
            >
              <Text large quiet>
                {subtitle}
              </Text>
            </Editable>
          )}
          {condition && Condition && (
            <Editable {...editing(condition)} justifyContent="center" flexShrink={1}>
              <Condition field={condition} value={values[condition.id]!} media={media} />
            </Editable>
          )}
        </Row>
      </Column>
      {facts.length > 0 && (
        <Card flexDirection="row" flexWrap="wrap" gap={0} padding={SPACE.tight}>
          {facts.map((field) => (
            // Plain values are drawn over the last item's, which is quicker. Controls start afresh.
            <Fact
              key={viewsOf(field).hasControls ? itemId + field.id : field.id}
              {...editing(field)}
              media={media}
            />
          ))}
        </Card>
      )}
      <Text small quiet>
        {createdAt === updatedAt ? `Added ${added}` : `Added ${added} · Edited ${edited}`}
      </Text>
    </>
  );
}
