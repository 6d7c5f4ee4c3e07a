import type { ReactNode } from 'react';

import { KIND_LABELS } from '@/catalog/collection/kinds';
import { describeSetAside } from '@/catalog/finding/search';
import {
  gainLabel,
  moneyLabel,
  showCount,
  showGain,
  showGainBasis,
  showLacking,
  showOwned,
  showTotal,
  whyNoGain,
} from '@/catalog/totals/totals';
import type { CollectionKind } from '@/catalog/types';
import { Card, Column, Row, Text } from '@/components/themed';
import { SPACE, type ColorName } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import type { Totals } from '@/services/totals/totals';

import type { OpenBar } from './barWords';
import { OpeningRow } from './OpeningRow';

interface AmountCardProps {
  label: string;
  amount: string;
  color?: ColorName;
  children?: ReactNode;
}

function AmountCard({ label, amount, color = 'text', children }: AmountCardProps): ReactNode {
  return (
    <Card flexGrow={1} minWidth={140} maxWidth="100%" padding={SPACE.hair} gap={0}>
      <Column padding={SPACE.gap} paddingBottom={children ? 0 : SPACE.gap}>
        <Text small quiet>
          {label}
        </Text>
        <Text heading color={color}>
          {amount}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

interface HeadlineProps {
  totals: Totals;
  kind: CollectionKind;
  /** The search and filters, in words. */
  conditions: string[];
  onOpen: OpenBar;
}

export function Headline({ totals, kind, conditions, onOpen }: HeadlineProps): ReactNode {
  const { count, total, money, gain, ownedCount } = totals;
  const locale = deviceLocale();
  const isWanted = ownedCount !== null;
  const note =
    isWanted && money.length
      ? 'These amounts do not count towards what you own.'
      : whyNoGain(totals, kind);
  return (
    <Column gap={SPACE.gap}>
      <Column paddingHorizontal={SPACE.hair}>
        <Text heading>{showCount(totals, total)}</Text>
        <Text quiet>{conditions.join('; ') || 'In this collection'}</Text>
        {totals.setAside.length > 0 && <Text quiet>{describeSetAside(totals.setAside)}</Text>}
      </Column>
      <Row wrap alignItems="stretch" gap={SPACE.gap}>
        {isWanted && <AmountCard label={KIND_LABELS[kind]} amount={showOwned(ownedCount, count)} />}
        {money.map((sum) => {
          const { field, holders } = sum;
          const label = showLacking(sum, count);
          const filter = { kind: 'presence', hasValue: false } as const;
          return (
            <AmountCard
              key={field.id}
              label={isWanted ? field.name : moneyLabel(field)}
              amount={holders ? showTotal(sum, locale) : 'None yet'}
            >
              {holders < count && (
                <OpeningRow label={label} onPress={() => onOpen(field, { filter })} />
              )}
            </AmountCard>
          );
        })}
        {gain && gain.holders > 0 && (
          <AmountCard
            label={gainLabel(gain)}
            amount={showGain(gain, locale)}
            color={gain.units < 0 ? 'error' : 'on'}
          >
            <Text small quiet padding={SPACE.gap} paddingTop={0}>
              {showGainBasis(gain)}
            </Text>
          </AmountCard>
        )}
      </Row>
      {note && (
        <Text small quiet paddingHorizontal={SPACE.hair}>
          {note}
        </Text>
      )}
    </Column>
  );
}
