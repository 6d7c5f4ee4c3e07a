// The HTML that is printed to PDF. Everything the collector typed goes through `escape`.
import { escape } from 'es-toolkit';

import { counted } from '@/utils/words';

import { showDate } from './calendar';
import { displayValue } from './fields';
import { titleOf } from './items';
import type { FieldDef, Locale, Template, Values } from './types';

const STYLE = `
@page { margin: 16mm; }
body { margin: 0; color: #171717; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 20pt; }
header p { margin: 2pt 0 12pt; color: #555; }
article { display: flex; gap: 12pt; padding: 10pt 0; border-top: 0.5pt solid #bbb; break-inside: avoid; page-break-inside: avoid; }
article > div { flex: 1; min-width: 0; }
img { flex: none; width: 38mm; height: 38mm; object-fit: contain; object-position: right top; }
h2 { margin: 0 0 4pt; font-size: 12pt; }
table { border-collapse: collapse; }
th { width: 32mm; min-width: 32mm; padding: 0 8pt 0 0; color: #555; font-weight: normal; text-align: left; vertical-align: top; }
td { padding: 0; white-space: pre-wrap; }`;

export function pdfDocument(title: string, body: string): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style></head><body>${body}</body></html>`;
}

export function pdfHeading(name: string, date: string, count: number, locale: Locale): string {
  return `<header><h1>${escape(name)}</h1><p>${showDate(date, locale)} · ${counted(count, 'item')}</p></header>`;
}

export function pdfBlock(
  values: Values,
  photoUri: string | null,
  { template, fields, locale }: { template: Template; fields: FieldDef[]; locale: Locale },
): string {
  const isTitle = (field: FieldDef) => field.role === 'title';
  const heading = fields.some(isTitle) ? `<h2>${escape(titleOf(values, template))}</h2>` : '';
  const rows = fields.flatMap((field) => {
    const shown = isTitle(field) ? '' : displayValue(field, values[field.id], locale);
    return shown && `<tr><th>${escape(field.name)}</th><td>${escape(shown)}</td></tr>`;
  });
  const photo = photoUri ? `<img alt="" src="${escape(photoUri)}">` : '';
  return `<article><div>${heading}<table>${rows.join('')}</table></div>${photo}</article>`;
}
