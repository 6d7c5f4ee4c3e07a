// A small line through amounts over time. It is drawn with plain views, so that it loads nothing.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { plotted } from '@/catalog/history/plot';
import type { ValuePoint } from '@/catalog/history/valuePoints';
import type { FieldDef } from '@/catalog/types';
import { showDate } from '@/catalog/values/calendar';
import { plainNumber, showAmount } from '@/catalog/values/numbers';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';

import { Column, Row, Text, usePalette } from '../themed';

const [STROKE, DOT] = [2, 8];

const styles = StyleSheet.create({
  plot: { margin: DOT / 2 },
  stroke: { position: 'absolute', height: STROKE, borderRadius: RADIUS.round },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: RADIUS.round },
});

/** With more points than this, only the ends get a dot. */
const MOST_DOTS = 12;

function Plot({ points, height }: { points: ValuePoint[]; height: number }): ReactNode {
  const [width, setWidth] = useState(0);
  const backgroundColor = usePalette().progress;
  const spots = width ? plotted(points, width, height) : [];
  const dots = spots.length > MOST_DOTS ? [spots[0]!, spots.at(-1)!] : spots;
  return (
    <View
      style={[styles.plot, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {spots.slice(1).map((to, at) => {
        const from = spots[at]!;
        const length = Math.hypot(to.x - from.x, to.y - from.y);
        const place = {
          left: (from.x + to.x - length) / 2,
          top: (from.y + to.y - STROKE) / 2,
          width: length,
          transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
        };
        return <View key={at} style={[styles.stroke, place, { backgroundColor }]} />;
      })}
      {dots.map(({ x, y }, at) => (
        <View
          key={at}
          style={[styles.dot, { left: x - DOT / 2, top: y - DOT / 2, backgroundColor }]}
        />
      ))}
    </View>
  );
}

interface ValueLineProps {
  field: FieldDef;
  /** Two or more, oldest first. */
  points: ValuePoint[];
  height: number;
}

export function ValueLine({ field, points, height }: ValueLineProps): ReactNode {
  const locale = deviceLocale();
  const amountOf = (value: number) => showAmount(plainNumber(value, field.decimals), field, locale);
  const ends = [points[0]!, points.at(-1)!].map(({ day, value }) => ({
    amount: amountOf(value),
    date: showDate(day, locale),
  }));
  const highest = points.reduce((most, { value }) => Math.max(most, value), -Infinity);
  const isPeakBetween = highest > Math.max(points[0]!.value, points.at(-1)!.value);
  const peak = isPeakBetween ? `Highest ${amountOf(highest)}` : '';
  const course = ends.map(({ amount, date }) => `${amount} on ${date}`).join(' to ');
  return (
    <Column
      accessible
      role="img"
      aria-label={`${field.name} over time: from ${course}. ${peak}`.trim()}
      gap={SPACE.hair}
    >
      {peak ? (
        <Text small quiet centered>
          {peak}
        </Text>
      ) : null}
      <Plot points={points} height={height} />
      <Row justifyContent="space-between" alignItems="flex-start">
        {ends.map(({ amount, date }, at) => (
          <Column key={at} flexShrink={1} alignItems={at ? 'flex-end' : 'flex-start'}>
            <Text small>{amount}</Text>
            <Text small quiet>
              {date}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
