// "Got it" and "Sold": where the figure goes, for how much and when.
import { useState, type ReactNode } from 'react';

import { templatesOfKind } from '@/catalog/collection/kinds';
import { inputFor, rulesOf } from '@/catalog/fields';
import { titleOf } from '@/catalog/item/items';
import {
  DEAL_RULES,
  copiesError,
  copiesOf,
  expectedPrice,
  fieldsForDeal,
  type DealKind,
} from '@/catalog/shopping/deals';
import { freeName } from '@/catalog/template/naming';
import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef, Template, Values } from '@/catalog/types';
import { deviceCurrency, deviceLocale } from '@/device/system/locale';
import { useBulkWrites } from '@/hooks/useBulkWrites';
import { useTemplates } from '@/hooks/useCatalog';
import { useSubmit } from '@/hooks/useSubmit';
import type { Undo } from '@/services/undo';
import { today } from '@/utils/time';
import { thousands } from '@/utils/words';

import { viewsOf } from '../fields';
import { fieldLabel } from '../fields/fieldLabel';
import { Pending } from '../Loaded';
import { Sheet } from '../overlay';
import { withProgressIfLong } from '../overlay/withProgressIfLong';
import { Problem } from '../Problem';
import { RadioChips } from '../RadioChips';
import { Button, Labelled, Text } from '../themed';

interface DealProps {
  kind: DealKind;
  source: Template;
  item: { seq: number; values: Values };
  onStored(outcome: { hasLeft: boolean }): void;
  onDone(message: string, undo: Undo): void;
}

interface Question {
  field: FieldDef;
  text: string;
  onChange(text: string): void;
}

function Answer({
  label,
  error,
  field,
  text,
  onChange,
}: Question & { label: string; error: string | undefined }): ReactNode {
  const { Input } = viewsOf(field);
  return (
    <Labelled label={label} error={error}>
      <Input
        field={field}
        value={text}
        invalid={Boolean(error)}
        onChange={(input) => onChange(input as string)}
      />
    </Labelled>
  );
}

function read<T>({ field, text }: Question): { value?: T; error?: string } {
  return rulesOf(field).parse(text, field, deviceLocale()) as { value?: T; error?: string };
}

function DealForm({
  kind,
  source,
  item,
  templates,
  onStored,
  onDone,
}: DealProps & { templates: Template[] }): ReactNode {
  const rules = DEAL_RULES[kind];
  const writes = useBulkWrites();
  const targets = templatesOfKind(rules.kind, templates);
  const [chosenId, setChosenId] = useState<string>();
  const target = targets.find(({ collection }) => collection.id === chosenId) ?? targets[0];
  const [typed, setTyped] = useState<{ price?: string; date: string; copies: string }>({
    date: today(),
    copies: '1',
  });
  const [showsErrors, setShowsErrors] = useState(false);

  const taken = templates.map(({ collection }) => collection.name);
  const name = target?.collection.name ?? freeName(rules.usualName, taken);
  const place = { collectionId: '', currency: deviceCurrency(), newId: () => '' };
  const fields = fieldsForDeal(kind, source.fields, (target ?? source).fields, place);
  const expected = expectedPrice(item.values, source.fields, fields.price);
  const held = copiesOf(item.values, source.fields);
  const question = (key: keyof typeof typed, field: FieldDef): Question => ({
    field,
    text: typed[key] ?? (inputFor(field, expected, deviceLocale()) as string),
    onChange: (text) => setTyped({ ...typed, [key]: text }),
  });
  const price = question('price', fields.price);
  const date = question('date', fields.date);
  const copies =
    kind === 'sale' && held > 1
      ? question('copies', { ...fieldWithRole('quantity', source.fields)!, name: 'Copies sold' })
      : undefined;
  const answers = { price: read<number>(price), date: read<string>(date) };
  const sold = copies && read<number>(copies).value;
  const errors = [answers.price.error, answers.date.error, copies && copiesError(sold, held)];
  const [priceError, dateError, soldError] = showsErrors ? errors : [];

  const { submit, isBusy, failure } = useSubmit(async () => {
    setShowsErrors(true);
    if (errors.some(Boolean)) return;
    const hasLeft = sold === undefined || sold === held;
    const deal = {
      kind,
      collectionId: source.collection.id,
      seqs: [item.seq],
      to: target ? { collectionId: target.collection.id } : { newName: name, kind: rules.kind },
      price: answers.price.value,
      date: answers.date.value,
      copies: sold,
    };
    const { undo } = await withProgressIfLong('Moving', (job) =>
      writes.deal(deal, job, () => onStored({ hasLeft })),
    );
    const part = hasLeft ? '' : `${thousands(sold)} of `;
    onDone(`Moved ${part}“${titleOf(item.values, source)}” to ${name}`, undo);
  });

  const priceLabel = fieldLabel({ ...fields.price, required: false }) + (held > 1 ? ', each' : '');
  return (
    <>
      {copies && (
        <Answer {...copies} label={`Copies sold, of ${thousands(held)}`} error={soldError} />
      )}
      <Answer {...price} label={priceLabel} error={priceError} />
      <Answer {...date} label={fields.date.name} error={dateError} />
      {targets.length > 1 && (
        <Labelled label="Collection">
          <RadioChips
            label="Collection"
            options={targets}
            nameOf={({ collection }) => collection.name}
            selected={target}
            onChange={({ collection }) => setChosenId(collection.id)}
          />
        </Labelled>
      )}
      {!target && <Text small quiet>{`This starts the collection “${name}”.`}</Text>}
      <Problem error={failure} />
      <Button
        label={`Move to ${name}`}
        icon="checkmark"
        tone="confirm"
        disabled={isBusy}
        onPress={() => submit()}
      />
    </>
  );
}

export function DealSheet({ onClose, ...props }: DealProps & { onClose(): void }): ReactNode {
  const templates = useTemplates();
  const verb = props.kind === 'sale' ? 'Sold' : 'Got';
  return (
    <Sheet
      title={`${verb} “${titleOf(props.item.values, props.source)}”`}
      closeLabel="Cancel"
      isPinned
      onClose={onClose}
    >
      {templates.data ? (
        <DealForm {...props} templates={templates.data} />
      ) : (
        <Pending query={templates} />
      )}
    </Sheet>
  );
}
