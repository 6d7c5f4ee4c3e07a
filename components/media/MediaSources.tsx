// The buttons that add to a media field, in the three places where they stand.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/catalog/fields/rules';
import { RADIUS, SPACE } from '@/constants/theme';

import { Tool } from '../BottomBar';
import { Button, Column, Icon, Row, Text, usePalette } from '../themed';

export interface SourceButton {
  label: string;
  'aria-label': string;
  icon: IconName;
  disabled: boolean;
  onPress(): void;
}

interface SourcesProps {
  buttons: SourceButton[];
}

const styles = StyleSheet.create({
  invitation: {
    flexDirection: 'row',
    gap: SPACE.gap,
    padding: SPACE.gap,
    borderRadius: RADIUS.card,
  },
  face: {
    width: 54,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  words: { flex: 1, gap: SPACE.tight },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
});

export function SourceRow({ buttons }: SourcesProps): ReactNode {
  return (
    <Row wrap>
      {buttons.map((button) => (
        <Button key={button.label} small {...button} />
      ))}
    </Row>
  );
}

/** The last tile of a strip. */
export function SourceTile({ buttons, height }: SourcesProps & { height: number }): ReactNode {
  return (
    <Column minWidth={88} height={height} gap={SPACE.tight}>
      {buttons.map((button) => (
        <Tool
          key={button.label}
          tone="action"
          borderRadius={RADIUS.chip}
          paddingHorizontal={SPACE.gap}
          {...button}
        />
      ))}
    </Column>
  );
}

/** Stands where the item's picture will be. */
export function Invitation({ buttons, noun }: SourcesProps & { noun: string }): ReactNode {
  const { card, current } = usePalette();
  return (
    <View style={[styles.invitation, { backgroundColor: card }]}>
      <View style={[styles.face, { backgroundColor: current }]}>
        <Icon name="happy" size={30} />
      </View>
      <View style={styles.words}>
        <Text bold>{`Start with a ${noun}`}</Text>
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button key={button.label} small grow {...button} />
          ))}
        </View>
      </View>
    </View>
  );
}
