// Cells that name picture files, and the picked files that they mean.
import type { Job } from '@/utils/job';

import { fold } from '../finding/folding';
import { inTurns } from './inTurns';

const PICTURE = /\.(?:jpe?g|png|hei[cf]|webp|gif|avif|bmp|tiff?)$/i;
const STORED_NAME = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\.\w{1,5}$/;

export const isWebAddress = (text: string): boolean => /^(?:https?:\/\/|www\.)/i.test(text);

export const isPictureName = (name: string): boolean => PICTURE.test(name) && !isWebAddress(name);

/** A name that this app gave a file. Without the file it tells the collector nothing. */
export const isStoredName = (name: string): boolean => STORED_NAME.test(name);

export function fileNamesIn(text: string): string[] {
  return text
    .replace(/(\.[a-z]{3,4}) ?,/gi, '$1;')
    .split(/[;|\n]/)
    .map((name) => name.trim())
    .filter(Boolean);
}

const stepsOf = (path: string) =>
  fold(path)
    .split(/[\\/]/)
    .filter((step) => !/^\.*$/.test(step))
    .reverse();
const stemOf = ([name = '']: string[]) => name.replace(PICTURE, '');

/** How well a picked file fits a name: 0 where their folders differ, and more the more they share. */
function fitOf(name: string[], file: string[]): number {
  const shared = Math.min(name.length, file.length);
  for (let at = 1; at < shared; at++) if (name[at] !== file[at]) return 0;
  return shared * 4 + (name[0] === file[0] ? 2 : 0) + (name.length === file.length ? 1 : 0);
}

/** The one with the best fit, unless another fits as well. */
function clearBest<T>(fits: [T, number][]): T | undefined {
  const best = fits.reduce((most, [, fit]) => Math.max(most, fit), 0);
  const [first, second] = fits.filter(([, fit]) => fit && fit === best);
  return second ? undefined : first?.[0];
}

/**
 * The picked file for each name, whatever its case and extension. Null where it is in doubt: the
 * name fits two files alike, or the file fits another name as well or better.
 */
export async function matchPictures<F extends { name: string }>(
  names: string[],
  picked: F[],
  job: Job,
): Promise<Map<string, F | null>> {
  const matches = new Map<string, F | null>();
  if (!picked.length) return matches;
  // By stem and folder too, since every figure's folder may hold a front.jpg.
  const byKey = new Map<string, { file: F; steps: string[] }[]>();
  const under = (key: string) => byKey.get(key) ?? byKey.set(key, []).get(key)!;
  await inTurns(picked, job, (file) => {
    const steps = stepsOf(file.name);
    for (const key of [stemOf(steps), `${stemOf(steps)}/${steps[1] ?? ''}`])
      under(key).push({ file, steps });
  });

  const claims = new Map<F, Map<string, number>>();
  const found: [name: string, path: string, file: F][] = [];
  await inTurns(names, job, (name) => {
    if (isWebAddress(name)) return;
    const steps = stepsOf(name);
    const stem = stemOf(steps);
    const near = steps[1] ? [...under(`${stem}/${steps[1]}`), ...under(`${stem}/`)] : under(stem);
    const fits = near.map(({ file, steps: own }): [F, number] => [file, fitOf(steps, own)]);
    const file = clearBest(fits);
    if (fits.some(([, fit]) => fit)) matches.set(name, null);
    if (!file) return;
    const fit = fits.find(([one]) => one === file)![1];
    claims.set(file, (claims.get(file) ?? new Map<string, number>()).set(steps.join('/'), fit));
    found.push([name, steps.join('/'), file]);
  });
  const winners = new Map([...claims].map(([file, fits]) => [file, clearBest([...fits])]));
  for (const [name, path, file] of found) if (winners.get(file) === path) matches.set(name, file);
  return matches;
}
