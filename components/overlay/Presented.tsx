import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';
import { observable, type Observable } from '@/utils/observable';

import { present } from './overlays';

const Latest = ({ content }: { content: Observable<ReactNode> }) => useObservable(content);

/** An overlay that follows its owner's state, and is open for as long as it is drawn. */
export function Presented({
  children,
  onDismiss,
}: {
  children: ReactNode;
  onDismiss(): void;
}): ReactNode {
  const [content] = useState(() => observable(children));
  const dismiss = useEffectEvent(onDismiss);
  useLayoutEffect(() => content.set(children), [content, children]);
  useEffect(() => {
    let close: (() => void) | undefined;
    void present((closeIt) => {
      close = closeIt;
      return <Latest content={content} />;
    }).then(() => close && dismiss());
    return () => {
      close?.();
      close = undefined;
    };
  }, [content]);
  return null;
}
