// Shows an option's colour, and offers the others.
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import { RADIUS } from '@/constants/theme';
import { TINT_NAMES, type TintName } from '@/constants/tints';

import { Sheet, present } from './overlay';
import { RadioChips } from './RadioChips';
import { IconButton, Touchable, useTint } from './themed';
import { ColorDot } from './Swatches';

interface TintButtonProps {
  name: string;
  color: TintName | null;
  onChange(color: TintName | null): void;
}

export function TintButton({ name, color, onChange }: TintButtonProps): ReactNode {
  const { strong } = useTint(color ?? 'green');
  async function choose(): Promise<void> {
    const chosen = await present<TintName | null>((close) => (
      <Sheet title={`Colour of ${name}`} closeLabel="Close" onClose={() => close()}>
        <RadioChips
          label="Colour"
          options={[...TINT_NAMES, null]}
          nameOf={(tint) => (tint ? capitalize(tint) : 'No colour')}
          colorOf={(tint) => tint}
          selected={color}
          onChange={close}
        />
      </Sheet>
    ));
    if (chosen !== undefined) onChange(chosen);
  }
  const label = `Colour of ${name}: ${color ?? 'none'}`;
  const onPress = () => void choose();
  return color ? (
    <Touchable aria-label={label} centered borderRadius={RADIUS.control} onPress={onPress}>
      <ColorDot color={strong} size={22} />
    </Touchable>
  ) : (
    <IconButton label={label} icon="color-palette-outline" color="quiet" onPress={onPress} />
  );
}
