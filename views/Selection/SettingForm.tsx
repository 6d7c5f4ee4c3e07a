// The field's own input, what applying it would do, and Apply.
import { union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { outcomeOf, type Outcome, type Setting } from '@/catalog/bulk/setting';
import { rulesOf } from '@/catalog/fields';
import { withOptionChosen } from '@/catalog/fields/choices';
import { hasOptions, mustHoldValue } from '@/catalog/fields/traits';
import { typedOption } from '@/catalog/template/typedOption';
import type { FieldDef, Input } from '@/catalog/types';
import { viewsOf } from '@/components/fields';
import { withProgressIfLong } from '@/components/overlay/withProgressIfLong';
import { Problem } from '@/components/Problem';
import { RadioChips } from '@/components/RadioChips';
import { Button, Labelled, Text } from '@/components/themed';
import { deviceLocale } from '@/device/system/locale';
import { useBulkWrites, useHoldings } from '@/hooks/useBulkWrites';
import { useSubmit } from '@/hooks/useSubmit';
import type { Chosen } from '@/services/bulk/chosen';
import type { Undo } from '@/services/undo';
import { counted, thousands } from '@/utils/words';

export interface SettingHandlers {
  /** Called before the screens show the change. */
  onStored(): void;
  onDone(message: string, undo: Undo): void;
}

type Mode = 'Set' | 'Add' | 'Remove' | 'Clear';

function modesFor(field: FieldDef): Mode[] {
  const byOption: Mode[] = hasOptions(field) && !field.chooseOne ? ['Add', 'Remove'] : [];
  const clears = !rulesOf(field).isYesOrNo && !mustHoldValue(field);
  return clears ? ['Set', ...byOption, 'Clear'] : ['Set', ...byOption];
}

/** An empty input asks for nothing: clearing has to be chosen. */
function readSetting(
  mode: Mode,
  field: FieldDef,
  input: Input,
): { setting?: Setting; error?: string } {
  if (mode === 'Clear') return { setting: { kind: 'set', value: undefined } };
  const rules = rulesOf(field);
  const parsed = rules.parse(input, field, deviceLocale());
  if (parsed.error !== undefined) return { error: parsed.error };
  const { value } = parsed;
  if (value === undefined && !rules.isYesOrNo) return {};
  if (mode === 'Set') return { setting: { kind: 'set', value } };
  return { setting: { kind: mode === 'Add' ? 'add' : 'remove', options: value as string[] } };
}

function inWords({ changed, replaced, spared }: Outcome, mode: Mode, { name }: FieldDef): string {
  const holders = replaced === 1 ? 'holds' : 'hold';
  return [
    changed ? `${counted(changed, 'item')} will change.` : 'No item will change.',
    mode === 'Set' && replaced && `${thousands(replaced)} ${holders} another value now.`,
    spared && `${thousands(spared)} will not, because ${name} is required.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface SettingFormProps extends SettingHandlers {
  chosen: Chosen;
  field: FieldDef;
}

export function SettingForm({
  chosen,
  field: given,
  onStored,
  onDone,
}: SettingFormProps): ReactNode {
  const [field, setGrown] = useState(given);
  const [mode, setMode] = useState<Mode>('Set');
  const [input, setInput] = useState(rulesOf(given).blank);
  const [showsError, setShowsError] = useState(false);
  const writes = useBulkWrites();
  const holdings = useHoldings(chosen, field);
  const { Input } = viewsOf(field);
  const modes = modesFor(field);
  const { setting, error } = readSetting(mode, field, input);
  const outcome = setting && holdings.data && outcomeOf(holdings.data, field, setting);
  const canApply = Boolean(error ?? outcome?.changed);

  const { submit, isBusy, failure } = useSubmit(async () => {
    setShowsError(Boolean(error));
    if (!setting || !canApply) return;
    const undo = await withProgressIfLong(`Setting ${field.name}`, (job) =>
      writes.setField({ ...chosen, field, setting }, job, onStored),
    );
    const verb = mode === 'Clear' ? 'Cleared' : mode === 'Set' ? 'Set' : 'Changed';
    onDone(`${verb} “${field.name}” on ${counted(undo.itemCount, 'item')}`, undo);
  });

  function addOption(typed: string): void {
    const option = typedOption(typed, field.options);
    setGrown({ ...field, options: union(field.options, [option]) });
    setInput(withOptionChosen(input as string[], option, field));
  }

  return (
    <>
      {modes.length > 1 && (
        <RadioChips grow label="Change" options={modes} selected={mode} onChange={setMode} />
      )}
      {mode !== 'Clear' && (
        <Labelled label={field.name} error={showsError ? error : undefined}>
          <Input
            field={field}
            value={input}
            invalid={showsError && Boolean(error)}
            isActive
            keyboard={{
              autoFocus: true,
              ...(rulesOf(field).singleLine && { returnKeyType: 'done' }),
            }}
            onAddOption={mode === 'Remove' ? undefined : addOption}
            onChange={setInput}
          />
        </Labelled>
      )}
      {outcome && (
        <Text quiet role="status" aria-live="polite">
          {inWords(outcome, mode, field)}
        </Text>
      )}
      <Problem error={failure ?? holdings.error} />
      <Button
        label={`Apply to ${counted(outcome?.changed || chosen.seqs.length, 'item')}`}
        icon="checkmark"
        tone="confirm"
        disabled={isBusy || !canApply}
        onPress={() => submit()}
      />
    </>
  );
}
