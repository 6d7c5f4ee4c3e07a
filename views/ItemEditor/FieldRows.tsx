// The form: the open fields, the folded ones, and the details that the draft adds.
import { Fragment, memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { leadingField, pairedFields } from '@/catalog/editor/layout';
import type { FieldDef } from '@/catalog/types';
import { Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { useObservable } from '@/hooks/useObservable';

import { FieldRow, type FormProps } from './FieldRow';
import { PairSuggestions } from './PairSuggestions';

/** A screenful. The other rows are drawn once these are up. */
const FIRST_ROWS = 6;
/** Beyond this scale two fields do not fit side by side. */
const LARGE_TEXT = 1.15;

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.inset },
  control: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.inset,
    borderRadius: RADIUS.chip,
  },
  folded: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
});

const FoldedField = memo(function FoldedField(props: FormProps & { field: FieldDef }): ReactNode {
  const { field, focus } = props;
  const isFolded = useObservable(focus.foldedIds, (ids) => ids.has(field.id));
  if (!isFolded) return <FieldRow {...props} />;
  return (
    // One text and no icon: there may be forty of them.
    <Touchable
      testID="folded-field"
      aria-label={field.name}
      aria-expanded={false}
      tone="card"
      style={styles.control}
      onPress={() => focus.reveal(field, 'start', true)}
    >
      <Text small numberOfLines={1}>{`+ ${field.name}`}</Text>
    </Touchable>
  );
});

export const FieldRows = memo(function FieldRows(form: FormProps): ReactNode {
  const { session, focus } = form;
  const { fields } = useObservable(session.template);
  const isWhole = useDeferredValue(true, false);
  const hasRoomForTwo = useWindowDimensions().fontScale <= LARGE_TEXT;
  if (!fields.length) {
    return <Text quiet>This collection has no fields yet. Add the first detail below.</Text>;
  }
  const { open, folded, added } = focus.layoutOf(fields);
  const leading = leadingField(fields);
  const pair = hasRoomForTwo ? pairedFields(open) : [];
  const rowsOf = (some: FieldDef[]) => (
    <View style={styles.rows}>
      {some.map((field) => (
        <Fragment key={field.id}>
          <FieldRow
            {...form}
            field={field}
            isLeading={field === leading}
            isPaired={pair.includes(field)}
            isCompact={session.isLong && hasRoomForTwo && some !== added}
          />
          {field === pair[1] && (
            <PairSuggestions series={pair[0]!} session={session} focus={focus} />
          )}
        </Fragment>
      ))}
    </View>
  );
  return (
    <>
      {rowsOf(isWhole ? open : open.slice(0, FIRST_ROWS))}
      {isWhole && folded.length > 0 && (
        <>
          <Text small quiet paddingTop={SPACE.inset} paddingBottom={SPACE.tight}>
            More details
          </Text>
          <View style={styles.folded}>
            {folded.map((field) => (
              <FoldedField key={field.id} {...form} field={field} />
            ))}
          </View>
        </>
      )}
      {isWhole && rowsOf(added)}
    </>
  );
});
