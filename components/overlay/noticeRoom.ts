// Screens and overlays say here where a notice can stand without covering their controls.
import { NavigationContext } from '@react-navigation/native';
import { union } from 'es-toolkit';
import { useContext, useLayoutEffect } from 'react';

import { useObservable } from '@/hooks/useObservable';
import { observable } from '@/utils/observable';

import { Layer } from './overlays';

/** A height above the bottom safe area, the top of the screen, or nowhere for now. */
export type NoticeRoom = number | 'top' | 'none';

const claims = observable<{ overlayId: number | undefined; room: NoticeRoom }[]>([]);

/** The claim stands while its screen is in front. An overlay has no screen, and always is. */
export function useNoticeRoom(room: NoticeRoom): void {
  const overlayId = useContext(Layer)?.overlay.id;
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    const claim = { overlayId, room };
    const withdraw = () => claims.set(claims.get().filter((other) => other !== claim));
    const stake = () => claims.set(union(claims.get(), [claim]));
    if (navigation?.isFocused() ?? true) stake();
    const stops = [
      navigation?.addListener('focus', stake),
      navigation?.addListener('blur', withdraw),
    ];
    return () => {
      stops.forEach((stop) => stop?.());
      withdraw();
    };
  }, [overlayId, room, navigation]);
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
