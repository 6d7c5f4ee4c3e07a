// The line above a field's input: its name, and the small buttons that concern it.
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { canBeCarried } from '@/catalog/editor/carriedInputs';
import { holdsValue } from '@/catalog/editor/drafts';
import type { FieldDef } from '@/catalog/types';
import { fieldLabel } from '@/components/fields/fieldLabel';
import { confirmLoss } from '@/components/overlay';
import { Text } from '@/components/themed';
import { SPACE, TOUCH } from '@/constants/theme';
import { useObservable } from '@/hooks/useObservable';
import type { EditorSession } from '@/services/editor/session';

import { AlreadyOwned } from './AlreadyOwned';
import { HeadingButton } from './HeadingButton';

interface HeadingProps {
  field: FieldDef;
  session: EditorSession;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  tall: { minHeight: TOUCH },
});

function CarrySwitch({ field, session }: HeadingProps): ReactNode {
  const isCarried = useObservable(session.carrying.carried, (carried) => field.id in carried);
  return (
    <HeadingButton
      role="switch"
      label={isCarried ? 'Pinned' : 'Pin'}
      aria-label={`Pin ${field.name}`}
      aria-checked={isCarried}
      accessibilityHint="Keeps it filled for the next item"
      icon={isCarried ? 'pin' : 'pin-outline'}
      pill={isCarried ? 'confirm' : undefined}
      color={isCarried ? 'text' : 'quiet'}
      onPress={() => session.carrying.toggle(field)}
    />
  );
}

function Remove({ field, session }: HeadingProps): ReactNode {
  async function remove(): Promise<void> {
    const isAgreed =
      !holdsValue(session.draft.get(), field) ||
      (await confirmLoss(
        `Remove “${field.name}”?`,
        'What you entered in it will be lost.',
        'Remove',
      ));
    if (isAgreed) session.removeAddedField(field);
  }
  return (
    <HeadingButton
      label="Remove"
      aria-label={`Remove the detail ${field.name}`}
      color="link"
      onPress={() => void remove()}
    />
  );
}

export const FieldHeading = memo(function FieldHeading({
  isInRun,
  ...props
}: HeadingProps & { isInRun: boolean }): ReactNode {
  const { field, session } = props;
  const [carriedIds] = useState(() => Object.keys(session.carrying.carried.get()));
  const isAdded = session.isAdded(field);
  const isTitle = field.role === 'title';
  const offersCarry = (isInRun || carriedIds.includes(field.id)) && canBeCarried(field);
  const isAnyOffered = isInRun || carriedIds.length > 0;
  return (
    // Neighbours of a pin are equally tall, and the title keeps room for what is found.
    <View style={[styles.line, (isAnyOffered || isTitle) && styles.tall]}>
      <Text small quiet flex={1} paddingTop={SPACE.gap} paddingBottom={SPACE.hair}>
        {fieldLabel(field) + (isAdded ? ' · new detail' : '')}
      </Text>
      {isTitle && <AlreadyOwned session={session} />}
      {isAdded && <Remove {...props} />}
      {offersCarry && <CarrySwitch {...props} />}
    </View>
  );
});
