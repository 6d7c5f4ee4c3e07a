// Questions and messages, each answered through a promise.
import { compact } from 'es-toolkit';

import type { IconName } from '@/catalog/fields/rules';
import { reportError } from '@/hooks/queryClient';
import { Cancelled, describeError } from '@/utils/errors';

import { Button, Column, ListRow, RadioRow, Text, type Tone } from '../themed';
import { Dialog } from './Dialog';
import { present } from './overlays';
import { Sheet } from './Sheet';

interface Answer<T> {
  label: string;
  tone: Tone;
  /** Left out for the answer that changes nothing. */
  value?: T;
}

export function ask<T>(
  title: string,
  message: string,
  answers: Answer<T>[],
): Promise<T | undefined> {
  return present<T>((close) => (
    <Dialog
      title={title}
      onClose={() => close()}
      actions={answers.map(({ label, tone, value }) => (
        <Button key={label} label={label} tone={tone} onPress={() => close(value)} />
      ))}
    >
      <Text>{message}</Text>
    </Dialog>
  ));
}

export async function confirmLoss(
  title: string,
  message: string,
  action: string,
  decline = 'Cancel',
): Promise<boolean> {
  const answers: Answer<boolean>[] = [
    { label: action, tone: 'danger', value: true },
    { label: decline, tone: 'neutral' },
  ];
  return (await ask(title, message, answers)) ?? false;
}

export async function tell(title: string, message: string): Promise<void> {
  await ask(title, message, [{ label: 'OK', tone: 'action' }]);
}

/** Starts an action from a tap. If it fails, the collector is told under `failureTitle`. */
export function runOrTell(failureTitle: string, action: () => unknown): void {
  (async () => action())().catch((error: unknown) => {
    reportError(error);
    if (!(error instanceof Cancelled)) void tell(failureTitle, describeError(error));
  });
}

export interface MenuEntry<T> {
  label: string;
  help?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Given for entries that are alternatives. */
  selected?: boolean;
  value: T;
}

export function choose<T>(title: string, entries: MenuEntry<T>[]): Promise<T | undefined> {
  return present<T>((close) => (
    <Sheet title={title} closeLabel="Close" onClose={() => close()}>
      <Column>
        {entries.map(({ value, selected, ...row }, index) =>
          selected === undefined ? (
            <ListRow key={index} {...row} onPress={() => close(value)} />
          ) : (
            <RadioRow key={index} {...row} selected={selected} onPress={() => close(value)} />
          ),
        )}
      </Column>
    </Sheet>
  ));
}

/** An entry that is false or undefined is left out. */
export type MenuActions = (MenuEntry<() => unknown> | false | undefined)[];

export function showMenu(title: string, entries: MenuActions): void {
  runOrTell('That did not work', async () => (await choose(title, compact(entries)))?.());
}
