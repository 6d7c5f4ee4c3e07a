import { difference, union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { optionLines, showsEveryOption, type ChipRoom } from '@/catalog/editor/optionLines';
import { colorOfOption } from '@/catalog/fields/choices';
import { RADIUS, READING_WIDTH, SPACE, TOUCH } from '@/constants/theme';
import { useOptionsByUse } from '@/hooks/useEditor';

import { CheckChips } from '../CheckChips';
import { NameDialog, present } from '../overlay';
import { Chip, IconButton, Row } from '../themed';
import { OptionChip } from './OptionChip';
import { OptionLabel } from './OptionLabel';
import { OptionsSheet } from './OptionsSheet';
import type { DisplayProps, FieldViews, InputProps } from './types';

type ChoicesProps = InputProps<'choices'>;

/** A narrower line would hold a single option. */
const WIDE_LINE = 340;

const styles = StyleSheet.create({
  lines: { gap: SPACE.tight },
  line: { flexDirection: 'row', gap: SPACE.tight, minHeight: TOUCH },
});

function EveryOption({ field, value, isCompact, onChange, onAddOption }: ChoicesProps): ReactNode {
  const name = `New option for ${field.name}`;
  const addOption = () =>
    present((close) => (
      <NameDialog
        title={name}
        label="Option"
        action="Add option"
        onSubmit={(name) => onAddOption?.(name)}
        onClose={close}
      />
    ));
  return (
    <CheckChips
      label={field.name}
      options={field.options}
      colorOf={(option) => colorOfOption(option, field)}
      chooseOne={field.chooseOne}
      selected={value}
      onChange={onChange}
    >
      {onAddOption && isCompact && (
        <IconButton
          label={name}
          icon="add"
          size={18}
          tone="action"
          borderRadius={RADIUS.chip}
          onPress={() => void addOption()}
        />
      )}
      {onAddOption && !isCompact && (
        <Chip
          label="New"
          aria-label={name}
          icon="add"
          tone="action"
          onPress={() => void addOption()}
        />
      )}
    </CheckChips>
  );
}

/** What is ticked, then the most used, then a way to the rest. A tap on a chip moves none of them. */
function LikelyOptions({ room, ...props }: ChoicesProps & { room: ChipRoom }): ReactNode {
  const { field, value, onChange } = props;
  const byUse = useOptionsByUse(field);
  const [front, setFront] = useState(value);
  const ranked = union(union(front, byUse ?? []), field.options).filter((option) =>
    field.options.includes(option),
  );
  const lines = optionLines(ranked, room);
  const unseen = difference(value, lines.flat());
  // Something was ticked in the sheet.
  if (difference(unseen, front).length) setFront(value);

  const openSheet = () => present((close) => <OptionsSheet {...props} onClose={close} />);
  return (
    <View role="group" aria-label={field.name} style={styles.lines}>
      {lines.map((line, at) => (
        <View key={at} style={styles.line}>
          {byUse &&
            line.map((option) => (
              <OptionChip
                key={option}
                field={field}
                option={option}
                value={value}
                onChange={onChange}
              />
            ))}
          {byUse && at === lines.length - 1 && (
            <Chip
              label={unseen.length ? `+${unseen.length}` : 'More'}
              aria-label={`More options for ${field.name}${unseen.length ? `, ${unseen.length} ticked` : ''}`}
              icon="search"
              tone={unseen.length ? 'confirm' : 'action'}
              paddingHorizontal={SPACE.gap}
              onPress={() => void openSheet()}
            />
          )}
        </View>
      ))}
    </View>
  );
}

function ChoicesInput(props: ChoicesProps): ReactNode {
  const { field, isCompact } = props;
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const roomWidth = Math.min(width - left - right, READING_WIDTH) - 2 * SPACE.inset;
  const isNarrow = roomWidth / fontScale < WIDE_LINE;
  const keepsToOne = isCompact && field.role !== 'condition' && !isNarrow;
  const room = { width: roomWidth, fontScale, lines: keepsToOne ? 1 : 2 };
  return showsEveryOption(field.options, { ...room, lines: 2 }) ? (
    <EveryOption {...props} isCompact={isCompact || isNarrow} />
  ) : (
    <LikelyOptions {...props} room={room} />
  );
}

function ChoicesDisplay({ field, value }: DisplayProps<'choices'>): ReactNode {
  return (
    <Row wrap>
      {value.map((option, at) => (
        <OptionLabel key={at} field={field} option={option} />
      ))}
    </Row>
  );
}

export const choices: FieldViews<'choices'> = { Input: ChoicesInput, Display: ChoicesDisplay };
