import type { ReactNode } from 'react';

import type { Forecast, ItemsByField } from '@/catalog/bulk/movePlan';
import { counted, thousands } from '@/utils/words';

import { Labelled, Text } from '../themed';

const NAMED_OPTIONS = 5;

function someOf(options: string[]): string {
  const more = options.length - NAMED_OPTIONS;
  const named = options.slice(0, NAMED_OPTIONS).join(', ');
  return more > 0 ? `${named} and ${thousands(more)} more` : named;
}

/** What does not fit comes first. */
export function MoveForecast({
  forecast,
  itemCount,
}: {
  forecast: Forecast;
  itemCount: number;
}): ReactNode {
  const listed = (fields: ItemsByField[]) =>
    fields
      .map(({ name, items }) => (itemCount > 1 ? `${name} (${counted(items, 'item')})` : name))
      .join(', ');
  const options = forecast.addedOptions.map(({ name, options }) => `${name}: ${someOf(options)}`);
  const parts = Object.entries({
    'Does not fit, and is kept in the notes': listed(forecast.keptInNotes),
    'Required there, and empty until you fill it in': listed(forecast.lackingRequired),
    'Fields that will be added': forecast.addedFields.join(', '),
    'Options that will be added': options.join('\n'),
  }).filter(([, text]) => text);
  if (!parts.length) return <Text quiet>Everything fits.</Text>;
  return parts.map(([label, text]) => (
    <Labelled key={label} label={label}>
      <Text>{text}</Text>
    </Labelled>
  ));
}
