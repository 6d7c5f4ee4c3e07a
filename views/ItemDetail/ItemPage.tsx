// One item: its pictures, what tells it apart, and then its other fields.
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { displayValue } from '@/catalog/fields';
import { layoutOf } from '@/catalog/item/itemPage';
import { boxNumberOf, mediaIdsIn, titleOf } from '@/catalog/item/items';
import type { FieldDef, Media } from '@/catalog/types';
import { showDayOf } from '@/catalog/values/calendar';
import { viewsOf } from '@/components/fields';
import { ItemValueLine } from '@/components/history/ItemValueLine';
import { Gallery } from '@/components/media/Gallery';
import { ItemFace } from '@/components/media/ItemFace';
import { recordsOf, slidesOf } from '@/components/media/slides';
import { Button, Column, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import type { ItemWithMedia } from '@/services/items';

import { Editable, Facts, type EditField } from './Facts';

interface ItemPageProps {
  shown: ItemWithMedia;
  fields: FieldDef[];
  onEdit: EditField;
  onAddPhoto: (() => void) | undefined;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
  onMakeCover(photo: Media): void;
  /** Stands between the heading and the other fields. */
  children?: ReactNode;
}

const FACE_HEIGHT = 216;

const styles = StyleSheet.create({
  stacked: { gap: SPACE.section },
  sideBySide: { flexDirection: 'row', gap: SPACE.section },
  pictures: { flex: 2, minWidth: 0 },
  words: { flex: 3, minWidth: 0 },
  face: { width: '100%', height: FACE_HEIGHT, borderRadius: RADIUS.card },
});

function Heading({ shown, fields, onEdit }: Pick<ItemPageProps, 'shown' | 'fields' | 'onEdit'>) {
  const { values } = shown.item;
  const locale = deviceLocale();
  const { title, series, number, condition } = layoutOf(values, fields);
  const editing = (field: FieldDef) => ({ field, value: values[field.id]!, onEdit });
  const Condition = condition && viewsOf(condition).Display;
  return (
    <Column marginVertical={-SPACE.tight}>
      <Touchable
        role="heading"
        aria-level={2}
        accessibilityHint={title && `Edits ${title.name}`}
        justifyContent="center"
        borderRadius={RADIUS.control}
        onPress={title && (() => onEdit(title))}
      >
        <Text heading>{titleOf(values, { fields })}</Text>
      </Touchable>
      <Row wrap justifyContent="space-between" rowGap={0} columnGap={SPACE.inset}>
        <Row gap={0} flexShrink={1}>
          {series && (
            <Editable {...editing(series)} justifyContent="center" flexShrink={1}>
              <Text large quiet>
                {displayValue(series, values[series.id], locale)}
              </Text>
            </Editable>
          )}
          {series && number && (
            <Text large quiet aria-hidden flexShrink={0}>
              {' · '}
            </Text>
          )}
          {number && (
            <Editable {...editing(number)} justifyContent="center">
              <Text large quiet>
                {boxNumberOf(values, fields, locale)}
              </Text>
            </Editable>
          )}
        </Row>
        {condition && Condition && (
          <Editable {...editing(condition)} justifyContent="center" flexShrink={1}>
            <Condition field={condition} value={values[condition.id]!} media={shown.media} />
          </Editable>
        )}
      </Row>
    </Column>
  );
}

export function ItemPage(props: ItemPageProps): ReactNode {
  const { shown, fields, onEdit, onAddPhoto, onPrevious, onNext } = props;
  const { values, createdAt, updatedAt } = shown.item;
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const { gallery } = layoutOf(values, fields);
  const slides = gallery.flatMap((field) =>
    slidesOf(field.name, recordsOf(mediaIdsIn(values, [field]), shown.media)),
  );
  const [added, edited] = [createdAt, updatedAt].map((instant) =>
    showDayOf(instant, deviceLocale()),
  );

  return (
    // Turning the phone changes only styles, so the gallery keeps its picture.
    <View style={isSideways ? styles.sideBySide : styles.stacked}>
      <View style={isSideways && styles.pictures}>
        {slides.length ? (
          <Gallery
            figure={{ title: titleOf(values, { fields }), onPrevious, onNext }}
            slides={slides}
            share={1 / 2}
            onMakeCover={props.onMakeCover}
          />
        ) : (
          <Column>
            <ItemFace
              values={values}
              fields={fields}
              size={FACE_HEIGHT * 0.8}
              style={styles.face}
            />
            {onAddPhoto && (
              <Button
                small
                label="Add a photo"
                icon="camera"
                tone="card"
                position="absolute"
                right={SPACE.tight}
                bottom={SPACE.tight}
                onPress={onAddPhoto}
              />
            )}
          </Column>
        )}
      </View>
      <View style={[styles.stacked, isSideways && styles.words]}>
        <Heading shown={shown} fields={fields} onEdit={onEdit} />
        {props.children}
        <Facts shown={shown} fields={fields} onEdit={onEdit} />
        <ItemValueLine fields={fields} seq={shown.item.seq} />
        <Text small quiet>
          {createdAt === updatedAt ? `Added ${added}` : `Added ${added} · Edited ${edited}`}
        </Text>
      </View>
    </View>
  );
}
