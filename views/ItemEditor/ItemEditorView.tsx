import { useState, type ReactNode } from 'react';

import { LoadedScreen } from '@/components/Loaded';
import type { Routes } from '@/constants/routes';
import { useEditorSession } from '@/hooks/useEditor';

import { Editor } from './Editor';
import type { Haul } from './HaulSoFar';
import { savedMessage } from './savedNotice';

/** "Save and add another" and "Start over" each begin a new round with a fresh session. */
function Rounds(params: Routes['ItemEditor']): ReactNode {
  const [round, setRound] = useState(0);
  const [haul, setHaul] = useState<Haul>();
  const query = useEditorSession(
    params,
    haul ? { last: haul.last } : { title: params.title },
    round,
  );
  return (
    <LoadedScreen query={query}>
      {(opened) => (
        <Editor
          key={opened.round}
          session={opened.session}
          fieldId={opened.round ? undefined : params.fieldId}
          haul={haul}
          onStartOver={() => setRound(opened.round + 1)}
          onAddAnother={(last) => {
            if (opened.round !== round) return;
            setHaul({
              count: (haul?.count ?? 0) + 1,
              last,
              message: savedMessage(opened.session, last),
            });
            setRound(round + 1);
          }}
        />
      )}
    </LoadedScreen>
  );
}

export function ItemEditorView(params: Routes['ItemEditor']): ReactNode {
  return <Rounds key={`${params.collectionId}:${params.itemId}`} {...params} />;
}
