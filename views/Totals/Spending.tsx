import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sharesOf, type Bar, type Chart } from '@/catalog/totals/charts';
import { fromUnits, showAmount, toUnits } from '@/catalog/values/numbers';
import { Section } from '@/components/Section';
import { Column, Text, Touchable, useTint } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { counted, dotted } from '@/utils/words';

import { amountOf, barInWords, type OpenBar } from './barWords';
import { OpeningRow } from './OpeningRow';

const TALLEST = 110;

const styles = StyleSheet.create({ years: { flexGrow: 1 } });

/** Cents would make each column half as wide again. */
function wholeAmountOf({ amount }: Bar, { money }: Chart): string {
  if (!money || !amount?.holders) return '';
  return showAmount(fromUnits(toUnits(Number(amount.sum), 0), 0), money, deviceLocale());
}

export function Spending({ chart, onOpen }: { chart: Chart; onOpen: OpenBar }): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const { strong } = useTint('blue');
  const years = chart.bars.filter(({ isEmpties }) => !isEmpties);
  const undated = chart.bars.find(({ isEmpties }) => isEmpties);
  const shares = sharesOf(years, 'amount');
  if (!years.some(({ amount }) => amount?.holders)) return null;
  return (
    <Section flush title="Spending by year" help={`By ${chart.field.name}`}>
      <ScrollView
        ref={scroller}
        horizontal
        contentContainerStyle={styles.years}
        // The latest years matter most.
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        {years.map((bar, at) => (
          <Touchable
            key={bar.label}
            aria-label={barInWords(bar, chart, wholeAmountOf(bar, chart))}
            onPress={() => onOpen(chart.field, bar)}
            flexGrow={1}
            alignItems="center"
            flexDirection="column-reverse"
            gap={SPACE.hair}
            padding={SPACE.hair}
            borderRadius={RADIUS.chip}
          >
            <Text small quiet>
              {bar.label}
            </Text>
            <Column
              width={30}
              height={Math.max(2, shares[at]! * TALLEST)}
              borderRadius={RADIUS.thumbnail}
              backgroundColor={strong}
            />
            <Text small>{wholeAmountOf(bar, chart)}</Text>
          </Touchable>
        ))}
      </ScrollView>
      {undated && (
        <OpeningRow
          label={dotted(undated.label, amountOf(undated, chart), counted(undated.count, 'item'))}
          aria-label={barInWords(undated, chart)}
          onPress={() => onOpen(chart.field, undated)}
        />
      )}
    </Section>
  );
}
