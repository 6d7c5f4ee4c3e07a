// An item as the collection's list shows it, drawn from plain values.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { filesWithId, leadingMediaId, type MediaFiles } from '@/catalog/item/items';
import { rowWording } from '@/catalog/item/rowText';
import type { FieldDef, Values } from '@/catalog/types';
import { deviceLocale } from '@/device/system/locale';

import { Touchable } from '../themed';
import type { Badge } from './marks';
import { ROW_STYLE, RowContent, ShownItemContext } from './RowContent';

interface ItemSummaryProps {
  values: Values;
  fields: FieldDef[];
  /** A stored item's files, among which its leading picture is found. */
  files?: MediaFiles;
  /** The address of a picture that is not in the media folder. */
  uri?: string;
  /** A word or two at the right, such as "On your wishlist". */
  badge?: Badge;
  /** Makes the row a checkbox. */
  isTicked?: boolean;
  testID?: string;
  /** Without it, the row is only looked at. */
  onPress?(): void;
}

/** It has its own margins at the sides. */
export function ItemSummary({
  values,
  fields,
  files = [],
  uri,
  badge,
  isTicked,
  testID,
  onPress,
}: ItemSummaryProps): ReactNode {
  const text = rowWording(fields, deviceLocale())({ values });
  const file = filesWithId(leadingMediaId(values, fields), files).thumbUri;
  const content = (
    <ShownItemContext value={{ text, file, uri, badge }}>
      <RowContent isTicked={isTicked} />
    </ShownItemContext>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={ROW_STYLE}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID={testID}
      role={isTicked === undefined ? 'button' : 'checkbox'}
      aria-checked={isTicked}
      style={ROW_STYLE}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
