// The form: the open fields, the folded ones, and the details that the draft adds.
import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { leadingField, pairedFields } from '@/catalog/editor/layout';
import type { FieldDef } from '@/catalog/types';
import { Outdated } from '@/components/Outdated';
import { Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useObservable } from '@/hooks/useObservable';

import { FieldRow, type FormProps } from './FieldRow';
import { PairSuggestions } from './PairSuggestions';

interface RowsProps {
  form: FormProps;
  some: FieldDef[];
  pair?: FieldDef[];
  isCompact?: boolean;
}

/** Down to the box number, which is what shows above the keyboard. */
const FIRST_ROWS = 4;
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

function Rows({ form, some, pair = [], isCompact }: RowsProps): ReactNode {
  const { session, focus } = form;
  const leading = useObservable(session.template, ({ fields }) => leadingField(fields));
  const [series, number] = pair;
  return (
    <View style={styles.rows}>
      {some.map((field) => (
        <Fragment key={field.id}>
          <FieldRow
            {...form}
            field={field}
            isLeading={field === leading}
            isPaired={pair.includes(field)}
            isCompact={isCompact}
          />
          {series && field === number && (
            <PairSuggestions series={series} session={session} focus={focus} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

function useLayout({ session, focus }: FormProps) {
  const { fields } = useObservable(session.template);
  const hasRoomForTwo = useWindowDimensions().fontScale <= LARGE_TEXT;
  const { open, folded, added } = focus.layoutOf(fields);
  const pair = hasRoomForTwo ? pairedFields(open) : [];
  const [first, later] = [open.slice(0, FIRST_ROWS), open.slice(FIRST_ROWS)];
  return { fields, first, later, folded, added, pair, isCompact: session.isLong && hasRoomForTwo };
}

function FirstRows({ form }: { form: FormProps }): ReactNode {
  const { fields, first, pair, isCompact } = useLayout(form);
  if (!fields.length) {
    return <Text quiet>This collection has no fields yet. Add the first detail below.</Text>;
  }
  return <Rows form={form} some={first} pair={pair} isCompact={isCompact} />;
}

const LaterRows = memo(function LaterRows({ form }: { form: FormProps }): ReactNode {
  const { later, folded, added, isCompact } = useLayout(form);
  return (
    <>
      <Rows form={form} some={later} isCompact={isCompact} />
      {folded.length > 0 && (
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
      <Rows form={form} some={added} />
    </>
  );
});

/** Each round has rows of its own. The later ones are replaced only once the first are up. */
export function FieldRows({
  round,
  session,
  focus,
  isInRun,
}: FormProps & { round: number }): ReactNode {
  const now = useMemo(
    () => ({ round, form: { session, focus, isInRun } }),
    [round, session, focus, isInRun],
  );
  const later = useAfterFrame<typeof now | null>(now, null);
  return (
    <>
      <FirstRows key={`first ${round}`} form={now.form} />
      <Outdated when={later !== now}>
        {later && <LaterRows key={later.round} form={later.form} />}
      </Outdated>
    </>
  );
}
