import type { FieldDef } from '@/catalog/types';
import { useObservable } from '@/hooks/useObservable';
import type { Attachments } from '@/services/editor/attachments';

import { recordsOf, slidesOf, type Slide } from './slides';
import { useDraftIds } from './useDraftIds';

/** A field's media as the draft has them, with turns shown before they are encoded. */
export function useDraftSlides(attachments: Attachments, field: FieldDef): Slide[] {
  const ids = useDraftIds(attachments, field);
  const byId = useObservable(attachments.media);
  const turns = useObservable(attachments.draft, (draft) => draft.unfinished?.[field.id]?.turns);
  return slidesOf(field.name, recordsOf(ids, byId)).map((slide) => ({
    ...slide,
    turns: turns?.[slide.media.id],
  }));
}
