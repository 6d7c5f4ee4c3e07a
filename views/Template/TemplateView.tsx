import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { rulesOf } from '@/catalog/fields';
import { ROLE_RULES } from '@/catalog/template/roles';
import type { FieldDef, Template } from '@/catalog/types';
import { FLOATING_CLEARANCE, FloatingButton } from '@/components/FloatingButton';
import { LoadedScreen } from '@/components/Loaded';
import { runOrTell } from '@/components/overlay';
import { ReorderList } from '@/components/ReorderList';
import { Screen } from '@/components/Screen';
import { IconButton, ListRow, Row, Text } from '@/components/themed';
import { READABLE } from '@/components/themed/layout';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useTemplate } from '@/hooks/useCatalog';
import { dotted } from '@/utils/words';

import { useFieldActions } from './useFieldActions';

function summaryOf(field: FieldDef): string {
  return dotted(
    field.isMoney ? ['Money', field.currency].filter(Boolean).join(' in ') : rulesOf(field).label,
    field.role && ROLE_RULES[field.role].label.toLowerCase(),
    field.required && 'required',
    field.showInList && 'in list',
    field.searchable && 'searchable',
  );
}

function Fields({ template }: { template: Template }): ReactNode {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const { bottom } = useSafeAreaInsets();
  const actions = useFieldActions(template);
  const { collection, fields } = template;
  return (
    <Screen title="Template">
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={{
          ...READABLE,
          gap: SPACE.gap,
          padding: SPACE.tight,
          paddingBottom: FLOATING_CLEARANCE + bottom,
        }}
      >
        <Text small quiet padding={SPACE.tight}>
          {`${collection.name} has ${fields.length} of ${LIMITS.fields} fields. ${fields.length ? 'Tap one to change it, or drag its handle to move it.' : 'Add the first one below.'}`}
        </Text>
        <ReorderList
          rows={fields}
          keyOf={({ id }) => id}
          nameOf={({ name }) => name}
          scroller={scroller}
          onReorder={(ordered) =>
            runOrTell('Could not move the field', () => actions.reorder(ordered))
          }
          renderRow={(field) => (
            <Row gap={0}>
              <ListRow
                testID="template-field"
                tone="card"
                label={field.name}
                help={summaryOf(field)}
                icon={rulesOf(field).icon}
                flex={1}
                onPress={() => runOrTell('Could not open the field', () => actions.edit(field))}
              />
              <IconButton
                label={`Delete ${field.name}`}
                icon="trash"
                onPress={() => runOrTell('Could not delete the field', () => actions.remove(field))}
              />
            </Row>
          )}
        />
      </Animated.ScrollView>
      <FloatingButton
        label="Add field"
        showsLabel
        onPress={() => runOrTell('Could not add a field', actions.add)}
      />
    </Screen>
  );
}

export function TemplateView({ collectionId }: { collectionId: string }): ReactNode {
  return (
    <LoadedScreen query={useTemplate(collectionId)}>
      {(template) => <Fields template={template} />}
    </LoadedScreen>
  );
}
