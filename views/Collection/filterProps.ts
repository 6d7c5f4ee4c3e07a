import type { Filter } from '@/catalog/finding/filters';
import type { FieldDef, Template } from '@/catalog/types';

export interface ControlProps<K extends Filter['kind']> {
  template: Template;
  field: FieldDef;
  filter: (Filter & { kind: K }) | undefined;
  onChange(filter: Filter | null): void;
}
