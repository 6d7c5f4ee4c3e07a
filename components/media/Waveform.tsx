import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { usePalette } from '../themed';

const BAR = 3;

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: BAR, borderRadius: RADIUS.round },
});

/** The loudest moment in each of `count` equal stretches. */
export function peaksOf(levels: number[], count: number): number[] {
  const edge = (bar: number) => (bar * levels.length) / count;
  return range(count).map((bar) =>
    Math.max(0, ...levels.slice(Math.floor(edge(bar)), Math.ceil(edge(bar + 1)))),
  );
}

interface WaveformProps {
  /** From 0 to 1, one for each bar. */
  levels: number[];
  height: number;
  isLit(bar: number): boolean;
}

/** Plain views, since a recording redraws every bar ten times a second. */
export function Waveform({ levels, height, isLit }: WaveformProps): ReactNode {
  const { progress, quiet } = usePalette();
  return (
    <View testID="waveform" aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, bar) => (
        <View
          key={bar}
          style={[
            styles.bar,
            {
              // Squared, so that speech stands out from the noise of a room.
              height: BAR + level ** 2 * (height - BAR),
              backgroundColor: isLit(bar) ? progress : quiet,
            },
          ]}
        />
      ))}
    </View>
  );
}
