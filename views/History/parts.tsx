// What History and Recent changes have in common.
import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { showDate, showTime } from '@/catalog/values/calendar';
import { confirmLoss, runOrTell } from '@/components/overlay';
import { Button, Column, Text } from '@/components/themed';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useHistoryWrites } from '@/hooks/useHistory';
import { useSubmit } from '@/hooks/useSubmit';
import { DATE_FORMAT, TIME_FORMAT } from '@/utils/time';

export const PAGE_SIZE = 20;

export function showMoment(instant: number | string): string {
  const [moment, locale] = [dayjs(instant), deviceLocale()];
  return `${showDate(moment.format(DATE_FORMAT), locale)}, ${showTime(moment.format(TIME_FORMAT), locale)}`;
}

export function RevertButton({
  what,
  onPress,
}: {
  what: string;
  onPress(): Promise<void>;
}): ReactNode {
  const { submit } = useSubmit(() => {
    const reverting = onPress();
    runOrTell('It was not reverted', () => reverting);
    return reverting;
  });
  return <Button small label="Revert" aria-label={`Revert ${what}`} onPress={() => submit()} />;
}

interface FooterProps {
  collectionId: string;
  /** Without one, it is the history of the whole collection. */
  itemId?: string;
  /** Left out where everything is shown. */
  onEarlier?(): void;
}

export function Footer({ collectionId, itemId, onEarlier }: FooterProps): ReactNode {
  const { clear } = useHistoryWrites();
  async function askAndClear(): Promise<void> {
    const whose = itemId ? 'This item’s earlier values' : 'The earlier values of every item here';
    const message = `${whose} and their value over time will be deleted. Present values stay.`;
    if (await confirmLoss('Clear history?', message, 'Clear')) await clear(collectionId, itemId);
  }
  return (
    <Column gap={SPACE.gap} alignItems="center">
      {onEarlier && <Button label="Show earlier" tone="neutral" onPress={onEarlier} />}
      <Text small quiet centered>
        Each item keeps its latest {LIMITS.historyPerItem} changes.
      </Text>
      <Button
        small
        label="Clear history"
        tone="danger"
        onPress={() => runOrTell('The history was not cleared', askAndClear)}
      />
    </Column>
  );
}
