// What is inside an item's row, wherever the row stands. The item comes through a context, so that
// when a row is given another one only its words render, and none of the views around them.
import { createContext, useContext, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import type { RowText } from '@/catalog/item/rowText';
import { SPACE } from '@/constants/theme';
import { dotted } from '@/utils/words';

import { Face, type FacePicture } from '../media/ItemFace';
import { AttachmentSigns, LENT, Pill, type Badge } from './marks';
import { useRowTextStyles } from './textStyles';
import { Tick } from './Tick';

/** About that of a figure's box. */
export const UPRIGHT = 3 / 4;
const FACE_WIDTH = 60;

const styles = StyleSheet.create({
  row: {
    // Room for all that a row can say, so that the list need not lay its rows out twice.
    minHeight: FACE_WIDTH / UPRIGHT + 2 * SPACE.hair,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.tight,
    rowGap: 1,
    paddingLeft: FACE_WIDTH + 2 * SPACE.inset,
    paddingRight: SPACE.inset,
    // Large text outgrows the face, whose margin otherwise parts the rows.
    paddingVertical: PixelRatio.getFontScale() > 1.1 ? SPACE.tight : 2,
  },
  tick: { position: 'absolute', top: SPACE.hair + 2, left: SPACE.inset + 2 },
  face: {
    position: 'absolute',
    top: SPACE.hair,
    left: SPACE.inset,
    width: FACE_WIDTH,
    height: FACE_WIDTH / UPRIGHT,
  },
  lastLine: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  option: { maxWidth: '60%' },
});

/** For the view around the content. */
export const ROW_STYLE = styles.row;

export interface ShownItem extends FacePicture {
  /** Absent while the item loads. */
  text?: RowText;
  badge?: Badge;
}

export const ShownItemContext = createContext<ShownItem>({});

/** An item without a picture has its box number on its face, and nowhere else. */
export function isNumberOnFace({ text, file, uri }: ShownItem): boolean {
  return !file && !uri && Boolean(text?.boxNumber) && text!.boxNumber === text!.lettering;
}

export function flagOf({ text, badge }: ShownItem): Badge | undefined {
  return badge ?? (text?.isLent ? LENT : undefined);
}

type Wording = (text: RowText, shown: ShownItem) => string;

const figuresOf: Wording = ({ copies, sorted }) => dotted(copies, sorted);
const factsOf: Wording = ({ boxNumber, details }, shown) =>
  isNumberOnFace(shown) ? details : dotted(boxNumber, details);

function Words({ of }: { of: Wording }): ReactNode {
  const shown = useContext(ShownItemContext);
  return shown.text && of(shown.text, shown);
}

// The text around one of these does not render when only its words change.
const TITLE = <Words of={({ title }) => title} />;
const FIGURES = <Words of={figuresOf} />;
const VARIANT = <Words of={({ variant }) => variant} />;
const FACTS = <Words of={factsOf} />;

function FirstLines(): ReactNode {
  const shown = useContext(ShownItemContext);
  const own = useRowTextStyles();
  if (!shown.text) return null;
  const hasFigures = figuresOf(shown.text, shown) !== '';
  const hasVariant = shown.text.variant !== '';
  const flag = flagOf(shown);
  return (
    <>
      <Text testID="item-title" numberOfLines={2} style={own.title}>
        {TITLE}
      </Text>
      {hasFigures && (
        <Text numberOfLines={2} style={own.figures}>
          {FIGURES}
        </Text>
      )}
      {flag && <Pill label={flag.label} tint={flag.tint} />}
      {hasVariant && (
        <Text numberOfLines={1} style={own.variant}>
          {VARIANT}
        </Text>
      )}
    </>
  );
}

function LastLine(): ReactNode {
  const shown = useContext(ShownItemContext);
  const own = useRowTextStyles();
  if (!shown.text) return null;
  const { option, optionTint, hasNote, hasRecording } = shown.text;
  const hasFacts = factsOf(shown.text, shown) !== '';
  return (
    <>
      {hasFacts && (
        <Text numberOfLines={1} style={own.facts}>
          {FACTS}
        </Text>
      )}
      {option !== '' && <Pill label={option} tint={optionTint} style={styles.option} />}
      {(hasNote || hasRecording) && (
        <AttachmentSigns hasNote={hasNote} hasRecording={hasRecording} />
      )}
    </>
  );
}

function RowFace(): ReactNode {
  const shown = useContext(ShownItemContext);
  return (
    <Face
      file={shown.file}
      uri={shown.uri}
      lettering={shown.text?.lettering}
      tint={shown.text?.faceTint ?? null}
      size={FACE_WIDTH}
      height={FACE_WIDTH / UPRIGHT}
      isSpoken={isNumberOnFace(shown)}
      style={styles.face}
    />
  );
}

/** The face comes last, so that a screen reader starts with the title. */
export function RowContent({ isTicked }: { isTicked?: boolean }): ReactNode {
  return (
    <>
      <FirstLines />
      <View style={styles.lastLine}>
        <LastLine />
      </View>
      <RowFace />
      {isTicked !== undefined && <Tick isOn={isTicked} style={styles.tick} />}
    </>
  );
}
