import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { LoadedScreen, Pending } from '@/components/Loaded';
import { Screen, useAppNavigation } from '@/components/Screen';
import { Button } from '@/components/themed';
import type { Routes } from '@/constants/routes';
import { useEditorSession } from '@/hooks/useEditorSession';
import { Refusal } from '@/utils/errors';

import { Editor } from './Editor';
import type { Haul } from './HaulSoFar';
import { savedMessage } from './savedNotice';

/** One session of the screen. Saving to add another, or starting over, begins the next. */
interface Round {
  number: number;
  haul?: Haul;
}

const SLOW_MS = 300;

/** A session is mostly open before a spinner could be seen, and drawing one would hold it up. */
function Opening({ query }: { query: UseQueryResult<unknown> }): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isSlow && (
      <Screen>
        <Pending query={query} />
      </Screen>
    )
  );
}

function Closed({ reason }: { reason: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState icon="alert-circle" title="Nothing to edit" help={reason}>
        <Button label="Close the editor" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

function Rounds(params: Routes['ItemEditor']): ReactNode {
  const { fieldId, movedFrom } = params;
  const [wanted, setWanted] = useState<Round>({ number: 0 });
  const query = useEditorSession(params, wanted, wanted.haul?.last);
  if (query.isPending) return <Opening query={query} />;
  if (query.error instanceof Refusal) return <Closed reason={query.error.message} />;
  return (
    <LoadedScreen query={query}>
      {({ session, round: { number, haul } }) => (
        <Editor
          session={session}
          round={number}
          fieldId={number ? undefined : fieldId}
          movedFrom={number ? undefined : movedFrom}
          haul={haul}
          onReopen={() => setWanted({ number: number + 1, haul })}
          onAddAnother={(last) =>
            setWanted({
              number: number + 1,
              haul: { count: (haul?.count ?? 0) + 1, last, message: savedMessage(session, last) },
            })
          }
        />
      )}
    </LoadedScreen>
  );
}

export function ItemEditorView(params: Routes['ItemEditor']): ReactNode {
  return <Rounds key={`${params.collectionId}:${params.itemId}`} {...params} />;
}
