import { type ReactNode } from 'react';

import { tintOfSeries } from '@/catalog/item/face';
import { sharesOf, type Bar, type Chart } from '@/catalog/totals/charts';
import { Column, Meter, Row, Text, Touchable, usePalette, useTint } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';

import { amountOf, barInWords, countOf, type OpenBar } from './barWords';
import { ShowingMore } from './ShowingMore';

/** They hold "9,999 items" and "999 of 999 owned", so that the bars have one length. */
const COUNT_WIDTH = 76;
const OWNED_WIDTH = 116;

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
  if (!bar.count) {
    return (
      <Row paddingHorizontal={SPACE.gap} paddingVertical={SPACE.tight}>
        <Text flex={1} quiet>
          {bar.label}
        </Text>
        <Text small quiet>
          None
        </Text>
      </Row>
    );
  }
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
        <Text
          small
          quiet
          minWidth={bar.ownedCount === null ? COUNT_WIDTH : OWNED_WIDTH}
          textAlign="right"
        >
          {countOf(bar)}
        </Text>
      </Row>
    </Touchable>
  );
}

export function BarList({ measure, ...rest }: BarListProps): ReactNode {
  const { bars } = rest.chart;
  const shares = sharesOf(bars, measure);
  return (
    <ShowingMore entries={bars}>
      {(bar, at) => (
        <BarRow
          key={at}
          bar={bar}
          share={bar.ownedCount === null ? shares[at]! : bar.ownedCount / bar.count}
          {...rest}
        />
      )}
    </ShowingMore>
  );
}
