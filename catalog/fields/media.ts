// Photos, videos, audio and sketches differ only in their words: each holds a list of media ids.
import { LIMITS } from '@/constants/limits';
import { counted } from '@/utils/words';

import type { MediaKind } from '../types';
import { isStrings, joined, same, type FieldRules, type IconName } from './rules';

export const MEDIA_FIELD_IS_FULL = `A field holds up to ${LIMITS.mediaPerField} files.`;

function mediaRules(
  mediaKind: MediaKind,
  label: string,
  icon: IconName,
  noun: [string, string?],
): FieldRules<string[], string[]> {
  return {
    label,
    icon,
    mediaKind,
    blank: [],
    toInput: same,
    parse: (ids) =>
      ids.length > LIMITS.mediaPerField
        ? { error: MEDIA_FIELD_IS_FULL }
        : { value: ids.length ? ids : undefined },
    isValue: isStrings,
    isEmpty: (ids) => !ids.length,
    sortKey: (ids) => ids.length,
    grouping: () => ({ label: (count) => counted(Number(count), ...noun), isByValue: true }),
    directions: () => ['Fewest first', 'Most first'],
    display: (ids) => counted(ids.length, ...noun),
    exportText: (ids, _field, fileNameOf) => joined(ids.map(fileNameOf)),
  };
}

export const photos = mediaRules('photo', 'Photos', 'images', ['photo']);
export const videos = mediaRules('video', 'Videos', 'videocam', ['video']);
export const audio = mediaRules('audio', 'Voice notes', 'mic', ['voice note']);
export const sketch = mediaRules('sketch', 'Sketch', 'brush', ['sketch', 'sketches']);
