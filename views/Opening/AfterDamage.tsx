import { useTellOfLoss } from '@/components/backup/useTellOfLoss';
import { runOrTell, withProgress } from '@/components/overlay';
import { useDamageListeners } from '@/hooks/useDamage';

/** Shows a repair that runs while the app is open, and says what any repair could not save. */
export function AfterDamage(): null {
  const tellOfLoss = useTellOfLoss();
  useDamageListeners({
    onRepair: (ended) =>
      void withProgress('Repairing the catalogue', () => ended, { dialogAfterMs: 300 }),
    onLoss: (loss) => runOrTell('Could not restore', () => tellOfLoss(loss)),
  });
  return null;
}
