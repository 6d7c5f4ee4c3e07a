import { memo, type ReactNode } from 'react';

import { likenessOf } from '@/catalog/finding/likeness';
import { subtitleOf, titleOf } from '@/catalog/item/items';
import { SuggestionLine } from '@/components/fields/Suggestions';
import { deviceLocale } from '@/device/system/locale';
import { useChecklistEntries } from '@/hooks/useSameFigures';
import type { EditorSession } from '@/services/editor/session';
import { dotted } from '@/utils/words';

/** The checklists' figures under the title. The line is always there, so nothing moves as it fills. */
export const TitleSuggestions = memo(function TitleSuggestions({
  session,
}: {
  session: EditorSession;
}): ReactNode {
  const suggestions = useChecklistEntries(session).map(
    ({ template: { fields }, item: { values } }) => ({
      label: dotted(
        titleOf(values, { fields }),
        likenessOf(values, fields).variant,
        subtitleOf(values, fields, deviceLocale()),
      ),
      pick: () => session.fillFrom({ fields, values }, { isWhole: true }),
    }),
  );
  return (
    <SuggestionLine
      suggestions={suggestions}
      otherwise="Figures from your checklist appear here."
    />
  );
});
