// Screens and overlays say here where a notice can stand without covering their controls.
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useLayoutEffect, useSyncExternalStore } from 'react';

import { useObservable } from '@/hooks/useObservable';
import { observable } from '@/utils/observable';

import { Layer } from './overlays';

/** A height above the bottom safe area, the top of the screen, or nowhere for now. */
export type NoticeRoom = number | 'top' | 'none';

const claims = observable<{ overlayId: number | undefined; room: NoticeRoom }[]>([]);

/** Unlike the navigator's own hook, this also works in an overlay, which has no screen. */
function useIsScreenInFront(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = (['focus', 'blur'] as const).map((name) =>
        navigation?.addListener(name, onChange),
      );
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

export function useNoticeRoom(room: NoticeRoom): void {
  const overlayId = useContext(Layer)?.overlay.id;
  const isInFront = useIsScreenInFront();
  useLayoutEffect(() => {
    if (!isInFront) return;
    const claim = { overlayId, room };
    claims.set([...claims.get(), claim]);
    return () => claims.set(claims.get().filter((other) => other !== claim));
  }, [overlayId, room, isInFront]);
}

/** Keeps notices above a bar or button that takes `height` over the bottom safe area. */
export const useBottomBar: (height: number) => void = useNoticeRoom;

/** The room that this overlay leaves, or else the screen in front. */
export function useRoomLeftBy(overlayId: number | undefined): NoticeRoom {
  return useObservable(claims, (all) => {
    const rooms = all.filter((claim) => claim.overlayId === overlayId).map(({ room }) => room);
    return rooms.find((room) => typeof room === 'string') ?? Math.max(0, ...rooms.map(Number));
  });
}
