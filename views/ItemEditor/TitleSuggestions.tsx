import { memo, type ReactNode } from 'react';

import { likenessOf } from '@/catalog/finding/likeness';
import { subtitleOf, titleOf } from '@/catalog/item/items';
import { Chip, ChipLine, Column, Text } from '@/components/themed';
import { TOUCH } from '@/constants/theme';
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
  const entries = useChecklistEntries(session);
  return (
    <Column minHeight={TOUCH} justifyContent="center">
      {entries.length ? (
        <ChipLine>
          {entries.map(({ template: { fields }, item: { id, values } }) => {
            const label = dotted(
              titleOf(values, { fields }),
              likenessOf(values, fields).variant,
              subtitleOf(values, fields, deviceLocale()),
            );
            return (
              <Chip
                key={id}
                label={label}
                aria-label={`Use ${label}`}
                tone="action"
                tabIndex={-1}
                maxWidth={300}
                onPress={() => session.fillFrom({ fields, values }, { isWhole: true })}
              />
            );
          })}
        </ChipLine>
      ) : (
        <Text small quiet>
          Figures from your checklist appear here as you type.
        </Text>
      )}
    </Column>
  );
});
