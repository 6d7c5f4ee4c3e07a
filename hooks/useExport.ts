import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { useDispatch } from 'react-redux';

import { IS_USUAL_IN, isPrintable, type LayoutName } from '@/catalog/pdf/layouts';
import type { FieldDef, Template } from '@/catalog/types';
import type { ItemQuery } from '@/services/finding/browsing';
import { countToExport, type ExportCount } from '@/services/export/exportedRows';
import { exportExcel } from '@/services/export/exportExcel';
import { exportCsv } from '@/services/export/exportCsv';
import { exportPdf } from '@/services/export/exportPdf';
import { exportFieldsChosen, type ExportFormat } from '@/store/preferences';

import { useWrite } from './queryClient';
import { questionOf } from './useListing';
import { useStoreValue } from './useStore';

// Each is named inside a function, so that its libraries load when it is first run.
const EXPORTERS: Record<ExportFormat, () => typeof exportPdf> = {
  csv: () => exportCsv,
  excel: () => exportExcel,
  pdf: () => exportPdf,
};

export function useExport(format: ExportFormat): typeof exportPdf {
  return useWrite((...args) => EXPORTERS[format]()(...args));
}

export function useExportCount(query: ItemQuery): ExportCount | undefined {
  return useQuery({
    queryKey: ['items', 'count', questionOf(query), query.template.fields],
    queryFn: () => countToExport(query),
    placeholderData: keepPreviousData,
  }).data;
}

export interface ExportFields {
  offered: FieldDef[];
  chosen: FieldDef[];
  choose(ids: string[]): void;
}

/** The spreadsheets, which have no layout, share one checklist with blocks. The others have their own. */
export function useExportFields(
  { collection, fields }: Template,
  layout: LayoutName | null,
): ExportFields {
  const dispatch = useDispatch();
  const checklist = layout && layout !== 'blocks' ? `${collection.id} ${layout}` : collection.id;
  const omitted = useStoreValue(({ preferences }) => preferences.omittedFromExport[checklist]);
  const added = useStoreValue(({ preferences }) => preferences.addedToExport[checklist]);
  const isUsual = IS_USUAL_IN[layout ?? 'blocks'];
  const isTicked = (field: FieldDef) =>
    isUsual(field) ? !omitted?.includes(field.id) : Boolean(added?.includes(field.id));
  const offered = layout ? fields.filter(isPrintable) : fields;
  return {
    offered,
    chosen: offered.filter(isTicked),
    choose(ids) {
      const [ticked, unticked] = partition(fields, (field) =>
        offered.includes(field) ? ids.includes(field.id) : isTicked(field),
      );
      dispatch(
        exportFieldsChosen({
          checklist,
          omitted: unticked.filter(isUsual).map(({ id }) => id),
          added: ticked.filter((field) => !isUsual(field)).map(({ id }) => id),
        }),
      );
    },
  };
}
