import { useEffect, useState } from 'react';

import type { FieldDef } from '@/catalog/types';
import type { Attachments } from '@/services/editor/attachments';
import { Takes } from '@/services/editor/takes';

export function useTakes(attachments: Attachments, field: FieldDef): Takes {
  const [takes] = useState(() => new Takes(attachments, field));
  useEffect(() => () => takes.end(), [takes]);
  return takes;
}
