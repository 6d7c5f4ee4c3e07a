// The one form that adds or edits a field, from the item editor and from the template editor.
import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { readFieldForm, toFieldForm, type FieldEdit, type FieldForm } from '@/catalog/fieldForm';
import { FIELD_RULES, FIELD_TYPES, rulesOf } from '@/catalog/fields';
import { OPTIONS_ARE_FULL } from '@/catalog/naming';
import { TYPE_IS_LOCKED, fieldSpec, type FieldSpec } from '@/catalog/templates';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { SIGNED_KEYPAD } from '@/device/textInput';
import { useSubmit } from '@/hooks/useSubmit';

import { FullScreen, choose, confirmLoss } from './overlay';
import { Problem } from './Problem';
import { ScrollBody } from './Screen';
import { TextRows } from './TextRows';
import {
  Button,
  Card,
  Column,
  ErrorText,
  Icon,
  Labelled,
  ListRow,
  Row,
  SwitchRow,
  Text,
  TextField,
} from './themed';

interface FieldFormProps {
  title: string;
  action: string;
  note: string;
  before?: FieldSpec;
  otherNames: string[];
  isTypeLocked?: boolean;
  /** Resolves with false to keep the form open. */
  onSubmit(edit: FieldEdit): Promise<boolean>;
  onClose(): void;
}

const RANGE_LABELS = { min: 'Minimum', max: 'Maximum', step: 'Step' } as const;

export function FieldFormScreen({
  title,
  action,
  note,
  before,
  otherNames,
  isTypeLocked,
  onSubmit,
  onClose,
}: FieldFormProps): ReactNode {
  const locale = deviceLocale();
  const [initial] = useState(() => toFieldForm(before ?? fieldSpec('', 'text'), locale));
  const [form, setForm] = useState(initial);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const update = (change: Partial<FieldForm>) => setForm((current) => ({ ...current, ...change }));
  const rules = rulesOf(form);
  const read = readFieldForm(form, { before, otherNames, locale });
  const errors = wasSubmitted ? read.errors : {};

  const { submit, failure } = useSubmit(async () => {
    setWasSubmitted(true);
    if (!Object.values(read.errors).some(Boolean) && (await onSubmit(read.edit))) onClose();
  });

  async function cancel(): Promise<void> {
    if (
      isEqual(form, initial) ||
      (await confirmLoss(
        'Discard changes?',
        'This field has changes that are not saved.',
        'Discard',
        'Keep editing',
      ))
    )
      onClose();
  }

  async function chooseType(): Promise<void> {
    const entries = FIELD_TYPES.map((value) => ({
      label: FIELD_RULES[value].label,
      icon: FIELD_RULES[value].icon,
      selected: value === form.type,
      value,
    }));
    const type = await choose('Type', entries);
    if (type) update({ type, ...(!rules.searchText && { searchable: true }) });
  }

  return (
    <FullScreen
      title={title}
      onClose={() => void cancel()}
      action={<Button label={action} tone="confirm" onPress={() => submit()} />}
    >
      <ScrollBody>
        <Problem error={failure} />
        <Labelled label="Field name" error={errors.name}>
          <TextField
            label="Field name"
            autoFocus={!before}
            value={form.name}
            invalid={Boolean(errors.name)}
            onChangeText={(name) => update({ name })}
          />
        </Labelled>
        <Labelled label="Type">
          <ListRow
            tone="neutral"
            aria-label={`Type: ${rules.label}`}
            label={rules.label}
            icon={rules.icon}
            disabled={isTypeLocked}
            onPress={() => void chooseType()}
          >
            <Icon name={isTypeLocked ? 'lock-closed' : 'chevron-down'} />
          </ListRow>
          {isTypeLocked && (
            <Text small quiet>
              {TYPE_IS_LOCKED}
            </Text>
          )}
        </Labelled>
        {rules.settings === 'options' && (
          <Labelled label="Options, in the order they sort" error={errors.options}>
            <TextRows
              rowName="Option"
              addLabel="Add option"
              rows={form.options}
              most={LIMITS.options}
              fullMessage={OPTIONS_ARE_FULL}
              onChange={(options) => update({ options })}
            />
          </Labelled>
        )}
        {rules.settings === 'range' && (
          <Column gap={SPACE.hair}>
            <Row>
              {(['min', 'max', 'step'] as const).map((end) => (
                <Labelled key={end} grow label={RANGE_LABELS[end]}>
                  <TextField
                    label={RANGE_LABELS[end]}
                    keyboardType={SIGNED_KEYPAD}
                    value={form[end]}
                    invalid={Boolean(errors.range)}
                    onChangeText={(typed) => update({ [end]: typed })}
                  />
                </Labelled>
              ))}
            </Row>
            <ErrorText>{errors.range}</ErrorText>
          </Column>
        )}
        {rules.settings === 'decimals' && (
          <Labelled label="Decimals" error={errors.decimals}>
            <TextField
              label="Decimals"
              keyboardType="number-pad"
              value={form.decimals}
              invalid={Boolean(errors.decimals)}
              onChangeText={(decimals) => update({ decimals })}
            />
          </Labelled>
        )}
        <Card gap={0} padding={SPACE.hair}>
          <SwitchRow
            label="Required"
            isOn={form.required}
            onChange={(required) => update({ required })}
          />
          <SwitchRow
            label="Shown in list"
            isOn={form.showInList}
            onChange={(showInList) => update({ showInList })}
          />
          <SwitchRow
            label="Searchable"
            help={rules.searchText ? undefined : 'This type holds no text to search.'}
            disabled={!rules.searchText}
            isOn={read.edit.spec.searchable}
            onChange={(searchable) => update({ searchable })}
          />
        </Card>
        <Text small quiet>
          {note}
        </Text>
      </ScrollBody>
    </FullScreen>
  );
}
