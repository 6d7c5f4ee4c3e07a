// The buttons that add to a media field, in the three places where they stand.
import type { ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import { RADIUS, SPACE } from '@/constants/theme';

import { Tool } from '../BottomBar';
import { Button, Card, Column, Icon, Row, Text } from '../themed';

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
  return (
    <Card borderWidth={1} borderStyle="dashed" borderColor="neutralPressed" gap={SPACE.inset}>
      <Row gap={SPACE.inset}>
        <Column
          centered
          width={54}
          height={72}
          borderRadius={RADIUS.tile}
          backgroundColor="current"
        >
          <Icon name="happy" size={30} />
        </Column>
        <Column flex={1}>
          <Text bold large>{`Start with a ${noun}`}</Text>
          <Text small quiet>
            It is the figure’s face on your shelf.
          </Text>
        </Column>
      </Row>
      <Row wrap>
        {buttons.map((button) => (
          <Button key={button.label} grow minWidth="48%" {...button} />
        ))}
      </Row>
    </Card>
  );
}
