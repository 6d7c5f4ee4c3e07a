// What a PDF says of all its items at the top, and of each group above it.
import { escape } from 'es-toolkit';

import { counted } from '@/utils/words';

import { showDate } from '../values/calendar';
import type { Group } from '../order/groups';
import type { Sortable } from '../order/sorting';
import {
  gainLabel,
  moneyLabel,
  showCount,
  showGain,
  showGainBasis,
  showLacking,
  showTotal,
  type Figures,
  type MoneyTotal,
} from '../totals/totals';
import type { CollectionKind, FieldDef, Locale } from '../types';

export interface Summary {
  name: string;
  kind: CollectionKind;
  date: string;
  owner: string;
  figures: Figures;
  /** Items in the collection, printed or not. */
  total: number;
  /** What leaves the others out, in words. */
  conditions: string[];
}

/** Nobody who is handed the pages may take them for a list of what is owned. */
const KIND_NOTES: Record<CollectionKind, string> = {
  owned: '',
  wishlist: 'A wishlist: figures that are wanted.',
  sold: 'Figures that have been sold.',
  checklist: 'A checklist: figures that exist, whether owned or not.',
};

/** Nothing has been paid for a wish, so there an amount goes by its field's name. */
const labelOf = (field: FieldDef, kind: CollectionKind) =>
  kind === 'owned' || kind === 'sold' ? moneyLabel(field) : field.name;

function figure(label: string, amount: string, note: string): string {
  return `<div><dt>${escape(label)}</dt><dd>${escape(amount)}<small>${escape(note)}</small></dd></div>`;
}

export function pdfSummary(summary: Summary, locale: Locale): string {
  const { name, kind, date, owner, figures, total, conditions } = summary;
  const { count, money, gain } = figures;
  const lines = [
    owner && `${kind === 'owned' ? 'Owner' : 'Kept by'}: ${owner}`,
    KIND_NOTES[kind],
    `${showDate(date, locale)} · ${showCount(figures, total)}`,
    conditions.join('; '),
  ].map((line) => line && `<p>${escape(line)}</p>`);
  const sums = money
    .filter(({ holders }) => holders)
    .map((sum) =>
      figure(
        labelOf(sum.field, kind),
        showTotal(sum, locale),
        sum.holders < count ? showLacking(sum, count) : '',
      ),
    );
  if (gain?.holders)
    sums.push(figure(gainLabel(gain), showGain(gain, locale), showGainBasis(gain)));
  const list = sums.length ? `<dl>${sums.join('')}</dl>` : '';
  return `<header><h1>${escape(name)}</h1>${lines.join('')}${list}</header>`;
}

export function pdfGroupHeading(
  { label, count, isOneValue }: Group,
  sortedBy: Sortable,
  subtotals: MoneyTotal[],
  kind: CollectionKind,
  locale: Locale,
): string {
  // On paper nothing else says what "2024" or "10 – 19.99" is of.
  const { field } = sortedBy;
  const isPlain =
    isOneValue || field?.role === 'title' || (field?.type === 'number' && !field.isMoney);
  const facts = subtotals
    .filter(({ holders }) => holders)
    .map((sum) => `${labelOf(sum.field, kind)} ${showTotal(sum, locale)}`);
  return `<div class="group"><h2>${escape(isPlain ? label : `${sortedBy.name}: ${label}`)}</h2><p>${escape([counted(count, 'item'), ...facts].join(' · '))}</p></div>`;
}
