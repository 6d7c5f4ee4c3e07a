// What is inside an item's row, wherever the row stands.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RowText } from '@/catalog/item/rowText';
import { SPACE } from '@/constants/theme';
import { dotted } from '@/utils/words';

import { Face, type FacePicture } from '../media/ItemFace';
import { Text } from '../themed';
import { AttachmentSigns, LENT, Pill, type Badge } from './marks';

/** About that of a figure's box. */
export const UPRIGHT = 3 / 4;
const FACE_WIDTH = 60;

const styles = StyleSheet.create({
  row: {
    // Room for all that a row can say, so that the list need not lay its rows out twice.
    minHeight: FACE_WIDTH / UPRIGHT + 2 * SPACE.hair,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingLeft: FACE_WIDTH + 2 * SPACE.inset,
    paddingRight: SPACE.inset,
    paddingVertical: 2,
  },
  tick: { position: 'absolute', top: SPACE.hair + 2, left: SPACE.inset + 2 },
  face: {
    position: 'absolute',
    top: SPACE.hair,
    left: SPACE.inset,
    width: FACE_WIDTH,
    height: FACE_WIDTH / UPRIGHT,
  },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  shrinking: { flexShrink: 1 },
  option: { maxWidth: '50%' },
  aside: { maxWidth: '40%', alignItems: 'flex-end', gap: 1 },
  sorted: { textAlign: 'right' },
});

/** For the view around the content, and for a tick that lies on its picture. */
export const ROW_STYLES = { row: styles.row, tick: styles.tick };

interface RowContentProps extends FacePicture {
  text: RowText;
  badge?: Badge;
}

/** The face comes last, so that a screen reader starts with the title. */
export function RowContent({ text, badge, file, uri }: RowContentProps): ReactNode {
  const { title, variant, boxNumber, option, sorted, copies, hasNote, hasRecording } = text;
  const isNumberOnFace = !file && !uri && boxNumber !== '' && boxNumber === text.lettering;
  const facts = isNumberOnFace ? text.details : dotted(boxNumber, text.details);
  const flag = badge ?? (text.isLent ? LENT : undefined);
  const figures = dotted(copies, sorted);
  const hasSigns = hasNote || hasRecording;
  return (
    <>
      <View style={styles.words}>
        <Text bold testID="item-title" numberOfLines={2}>
          {title}
        </Text>
        {variant !== '' && (
          <Text small numberOfLines={1}>
            {variant}
          </Text>
        )}
        <View style={styles.line}>
          {facts !== '' && (
            <Text small quiet numberOfLines={1} style={styles.shrinking}>
              {facts}
            </Text>
          )}
          {option !== '' && <Pill label={option} tint={text.optionTint} style={styles.option} />}
          {hasSigns && <AttachmentSigns hasNote={hasNote} hasRecording={hasRecording} />}
        </View>
      </View>
      {(flag !== undefined || figures !== '') && (
        <View style={styles.aside}>
          {flag && <Pill label={flag.label} tint={flag.tint} />}
          {figures !== '' && (
            <Text small numberOfLines={2} style={styles.sorted}>
              {figures}
            </Text>
          )}
        </View>
      )}
      <Face
        file={file}
        uri={uri}
        lettering={text.lettering}
        tint={text.faceTint}
        size={FACE_WIDTH}
        isSpoken={isNumberOnFace}
        style={styles.face}
      />
    </>
  );
}

export function BlankRowContent(): ReactNode {
  return <Face lettering={undefined} tint={null} size={FACE_WIDTH} style={styles.face} />;
}
