import type { ReactNode } from 'react';

import type { FieldDef } from '@/catalog/types';
import { Suggestions } from '@/components/fields/Suggestions';
import { Column } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useObservable } from '@/hooks/useObservable';
import type { EditorSession } from '@/services/editor/session';

import type { FieldFocus } from './fieldFocus';

interface PairSuggestionsProps {
  series: FieldDef;
  session: EditorSession;
  focus: FieldFocus;
}

/** A series shares its line with the number, and half a line would cut its suggestions off. */
export function PairSuggestions({ series, session, focus }: PairSuggestionsProps): ReactNode {
  const isActive = useObservable(focus.activeId, (id) => id === series.id);
  const typed = useObservable(session.draft, () => session.inputOf(series) as string);
  if (!isActive) return null;
  return (
    <Column width="100%" paddingTop={SPACE.tight}>
      <Suggestions field={series} typed={typed} onPick={(text) => session.setInput(series, text)} />
    </Column>
  );
}
