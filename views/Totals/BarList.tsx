import { useState, type ReactNode } from 'react';

import { tintOfSeries } from '@/catalog/item/face';
import { sharesOf, type Bar, type Chart } from '@/catalog/totals/charts';
import {
  Button,
  Column,
  Meter,
  Row,
  Text,
  Touchable,
  usePalette,
  useTint,
} from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { counted, thousands } from '@/utils/words';

import { amountOf, barInWords, type OpenBar } from './barWords';

const FIRST_SHOWN = 8;
const STEP = 100;
/** Holds "9,999 items", so that the bars have one length. */
const COUNT_WIDTH = 76;

interface BarListProps {
  chart: Chart;
  /** What a bar's length stands for. */
  measure: 'amount' | 'count';
  onOpen: OpenBar;
}

function BarRow({
  bar,
  share,
  chart,
  onOpen,
}: Omit<BarListProps, 'measure'> & { bar: Bar; share: number }): ReactNode {
  const tint = chart.field.role === 'series' ? tintOfSeries(bar.label) : bar.tint;
  const [{ strong }, { quiet }] = [useTint(tint ?? 'blue'), usePalette()];
  return (
    <Touchable
      aria-label={barInWords(bar, chart)}
      onPress={() => onOpen(chart.field, bar)}
      paddingHorizontal={SPACE.gap}
      paddingVertical={SPACE.hair}
      borderRadius={RADIUS.chip}
    >
      <Row alignItems="flex-end">
        <Text flex={1} numberOfLines={2} quiet={bar.isEmpties}>
          {bar.label}
        </Text>
        <Text flexShrink={0}>{amountOf(bar, chart)}</Text>
      </Row>
      <Row>
        <Column flex={1}>
          <Meter share={share} color={bar.isEmpties ? quiet : strong} />
        </Column>
        <Text small quiet minWidth={COUNT_WIDTH} textAlign="right">
          {counted(bar.count, 'item')}
        </Text>
      </Row>
    </Touchable>
  );
}

export function BarList({ measure, ...rest }: BarListProps): ReactNode {
  const [room, setRoom] = useState(FIRST_SHOWN);
  const { bars } = rest.chart;
  const shares = sharesOf(bars, measure);
  // The button would take as much room as one more bar.
  const shown = bars.length > room + 1 ? bars.slice(0, room) : bars;
  const hidden = bars.length - shown.length;
  return (
    <>
      {shown.map((bar, at) => (
        <BarRow key={at} bar={bar} share={shares[at]!} {...rest} />
      ))}
      {hidden > 0 && (
        <Button
          small
          tone="clear"
          icon="chevron-down"
          label={`Show ${hidden > STEP ? `${STEP} of ` : ''}${thousands(hidden)} more`}
          onPress={() => setRoom(room + STEP)}
        />
      )}
    </>
  );
}
