import { rulesOf } from '../fields';
import { holdsFiles } from '../fields/traits';
import { filesWithId, type MediaFiles } from '../item/items';
import { joinList } from '../spreadsheet/lists';
import type { FieldDef, Value, Values } from '../types';

export interface ExportedItem {
  values: Values;
  files: MediaFiles;
}

/** A value as text in a CSV or Excel file. */
export function exportedText(value: Value, field: FieldDef, files: MediaFiles): string {
  if (Array.isArray(value) && !holdsFiles(field)) return joinList(value);
  return rulesOf(field).exportText(value, field, (id) => filesWithId(id, files).localUri ?? '');
}
