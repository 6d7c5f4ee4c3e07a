// The line above a field's input: its name, and the buttons that pin it or take it away again.
import { memo, type ReactNode } from 'react';

import { holdsValue } from '@/catalog/editor/drafts';
import { canBeCarried } from '@/catalog/editor/carriedInputs';
import type { FieldDef } from '@/catalog/types';
import { confirmLoss } from '@/components/overlay';
import { Icon, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { useObservable } from '@/hooks/useObservable';
import type { EditorSession } from '@/services/editor/session';

interface HeadingProps {
  field: FieldDef;
  session: EditorSession;
}

// The buttons reach up into the space between fields, so that they add no height.
const AT_THE_FOOT = { justifyContent: 'flex-end', alignItems: 'flex-end', fades: true } as const;

function Pin({ field, session }: HeadingProps): ReactNode {
  const isPinned = useObservable(session.carried, (carried) => field.id in carried);
  return (
    <Touchable
      role="switch"
      aria-label={`Pin ${field.name}`}
      aria-checked={isPinned}
      accessibilityHint="Keeps it filled for the next item"
      {...AT_THE_FOOT}
      onPress={() => session.toggleCarried(field)}
    >
      <Row
        gap={SPACE.hair}
        marginBottom={SPACE.hair}
        paddingHorizontal={SPACE.tight}
        paddingVertical={2}
        borderRadius={RADIUS.round}
        backgroundColor={isPinned ? 'confirm' : undefined}
      >
        <Icon
          name={isPinned ? 'pin' : 'pin-outline'}
          size={14}
          color={isPinned ? 'text' : 'quiet'}
        />
        <Text small quiet={!isPinned}>
          {isPinned ? 'Pinned' : 'Pin'}
        </Text>
      </Row>
    </Touchable>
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
    <Touchable
      aria-label={`Remove the detail ${field.name}`}
      {...AT_THE_FOOT}
      onPress={() => void remove()}
    >
      <Text small color="link" paddingHorizontal={SPACE.tight} paddingBottom={SPACE.hair + 2}>
        Remove
      </Text>
    </Touchable>
  );
}

export const FieldHeading = memo(function FieldHeading(props: HeadingProps): ReactNode {
  const { field, session } = props;
  const isAdded = session.isAdded(field);
  const remarks = [
    field.isMoney && field.currency && ` in ${field.currency}`,
    field.required && ' (required)',
    isAdded && ' · new detail',
  ];
  return (
    <Row minHeight={TOUCH} alignItems="flex-end" gap={0}>
      <Text small quiet flex={1} paddingTop={SPACE.gap} paddingBottom={SPACE.hair + 2}>
        {field.name + remarks.filter(Boolean).join('')}
      </Text>
      {isAdded && <Remove {...props} />}
      {session.draft.get().isNew && canBeCarried(field) && <Pin {...props} />}
    </Row>
  );
});
