import type { ReactNode } from 'react';

import type { Stroke } from '@/catalog/media/strokes';
import { RADIUS, SPACE, SWATCHES, TOUCH } from '@/constants/theme';

import { Swatches } from '../Swatches';
import { ChipLine, Column, Icon, Row, Touchable } from '../themed';

type Ink = Omit<Stroke, 'points'>;

export interface Pen extends Ink {
  erases: boolean;
}

const WIDTHS = { Thin: 2, Medium: 6, Thick: 14 };
const ERASER_FACTOR = 3;

export const FIRST_PEN: Pen = { color: SWATCHES.Black, width: WIDTHS.Medium, erases: false };

export function inkOf({ color, width, erases }: Pen, eraserColor: string): Ink {
  return erases ? { color: eraserColor, width: width * ERASER_FACTOR } : { color, width };
}

function Segments({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      borderRadius={RADIUS.chip}
      backgroundColor="input"
    >
      {children}
    </Row>
  );
}

interface SegmentProps {
  label: string;
  selected: boolean;
  onPress(): void;
  children: ReactNode;
}

function Segment({ label, selected, ...rest }: SegmentProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      tone={selected ? 'confirm' : 'clear'}
      centered
      width={TOUCH + SPACE.gap}
      borderRadius={RADIUS.chip}
      {...rest}
    />
  );
}

/** The icon font has no eraser. */
function Eraser(): ReactNode {
  return (
    <Column
      width={22}
      height={13}
      rotate="-45deg"
      borderRadius={3}
      borderWidth={2}
      borderColor="text"
    >
      <Column flex={1} marginLeft={6} backgroundColor="text" />
    </Column>
  );
}

export function PenTools({ pen, onChange }: { pen: Pen; onChange(pen: Pen): void }): ReactNode {
  const change = (settings: Partial<Pen>) => onChange({ ...pen, ...settings });
  return (
    <>
      <Row justifyContent="space-between" padding={SPACE.hair}>
        <Segments label="Tool">
          <Segment label="Pen" selected={!pen.erases} onPress={() => change({ erases: false })}>
            <Icon name="pencil" size={22} />
          </Segment>
          <Segment label="Eraser" selected={pen.erases} onPress={() => change({ erases: true })}>
            <Eraser />
          </Segment>
        </Segments>
        <Segments label="Width">
          {Object.entries(WIDTHS).map(([name, width]) => (
            <Segment
              key={name}
              label={name}
              selected={width === pen.width}
              onPress={() => change({ width })}
            >
              <Column
                width={26}
                height={width}
                borderRadius={RADIUS.round}
                backgroundColor="text"
              />
            </Segment>
          ))}
        </Segments>
      </Row>
      <ChipLine>
        <Swatches
          selected={pen.erases ? undefined : pen.color}
          onSelect={(color) => change({ color, erases: false })}
        />
      </ChipLine>
    </>
  );
}
