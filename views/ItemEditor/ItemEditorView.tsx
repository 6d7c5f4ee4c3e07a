import { useState, type ReactNode } from 'react';

import type { Values } from '@/catalog/types';
import { LoadedScreen } from '@/components/Loaded';
import type { Routes } from '@/constants/routes';
import { useEditorSession } from '@/hooks/useEditor';

import { Editor, type EditorProps } from './Editor';

function OpenEditor({
  collectionId,
  itemId,
  ...rest
}: Routes['ItemEditor'] & Omit<EditorProps, 'session'>): ReactNode {
  return (
    <LoadedScreen query={useEditorSession(collectionId, itemId)}>
      {(session) => <Editor session={session} {...rest} />}
    </LoadedScreen>
  );
}

/** "Save and add another" and "Start over" each begin a new round with a fresh session. */
export function ItemEditorView(params: Routes['ItemEditor']): ReactNode {
  const [round, setRound] = useState<{ count: number; previous?: Values }>({ count: 0 });
  return (
    <OpenEditor
      key={`${params.collectionId}:${params.itemId}:${round.count}`}
      {...params}
      previous={round.previous}
      onRestart={(previous) => setRound({ count: round.count + 1, previous })}
    />
  );
}
