// The one form that adds or edits a field, from the item editor and from the template editor.
import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import {
  readFieldForm,
  suggestionsFor,
  toFieldForm,
  type FieldEdit,
  type FieldForm,
} from '@/catalog/template/fieldForm';
import { rulesOf } from '@/catalog/fields';
import { lacksCurrency } from '@/catalog/template/money';
import { fieldWithRole, isSingleRole, rolesFor, withRole } from '@/catalog/template/roles';
import { fieldSpec, type FieldSpec } from '@/catalog/template/templates';
import { SPACE } from '@/constants/theme';
import { deviceCurrency, deviceLocale } from '@/device/system/locale';
import { useSubmit } from '@/hooks/useSubmit';

import { RoleChoice } from './fieldForm/RoleChoice';
import { SETTINGS } from './fieldForm/settings';
import { TypeChoice } from './fieldForm/TypeChoice';
import { FormScroller } from './FormScroller';
import { FullScreen, confirmLoss } from './overlay';
import { Problem } from './Problem';
import { ScrollBody } from './Screen';
import { Button, Card, Column, Labelled, SwitchRow, Text, TextField } from './themed';

interface FieldFormProps {
  title: string;
  action: string;
  note: string;
  before?: FieldSpec;
  /** The template's other fields. */
  others: FieldSpec[];
  /** Offers only the roles that no other field has. */
  leavesRoles?: boolean;
  isTypeLocked?: boolean;
  /** Resolves with false to keep the form open. */
  onSubmit(edit: FieldEdit): Promise<boolean>;
  onClose(): void;
}

export function FieldFormScreen({
  title,
  action,
  note,
  before,
  others,
  leavesRoles,
  isTypeLocked,
  onSubmit,
  onClose,
}: FieldFormProps): ReactNode {
  const locale = deviceLocale();
  const [initial] = useState(() =>
    toFieldForm(before ?? fieldSpec('', 'text', { currency: deviceCurrency() }), locale),
  );
  const [scroller] = useState(() => new FormScroller());
  const [entered, setEntered] = useState<Partial<FieldForm>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const update = (change: Partial<FieldForm>) =>
    setEntered((current) => ({ ...current, ...change }));

  const typed = { ...initial, ...entered };
  const form = before ? typed : { ...typed, ...suggestionsFor(typed, entered, others) };
  const rules = rulesOf(form);
  const Settings = rules.settings && SETTINGS[rules.settings];
  const otherNames = others.map(({ name }) => name);
  const { edit, errors } = readFieldForm(form, { before, otherNames, locale });
  const shownErrors = wasSubmitted ? errors : {};
  const roles = rolesFor(form.type).filter(
    (role) => !leavesRoles || !isSingleRole(role) || !fieldWithRole(role, others),
  );
  const isAlwaysListed = edit.spec.role === 'title' || edit.spec.role === 'variant';

  const { submit, failure } = useSubmit(async () => {
    setWasSubmitted(true);
    if (Object.values(errors).some(Boolean)) {
      // The cursor would pull the form back to itself.
      Keyboard.dismiss();
      scroller.scrollTo(errors.name ? 'name' : 'settings', 'end');
    } else if (await onSubmit(edit)) onClose();
  });

  async function cancel(): Promise<void> {
    const message = 'This field has changes that are not saved.';
    const mayClose =
      isEqual(typed, initial) ||
      (await confirmLoss('Discard changes?', message, 'Discard', 'Keep editing'));
    if (mayClose) onClose();
  }

  return (
    <FullScreen
      title={title}
      onClose={() => void cancel()}
      action={<Button label={action} tone="confirm" onPress={() => submit()} />}
    >
      {Boolean(failure) && (
        <Column padding={SPACE.inset} paddingBottom={0} readable>
          <Problem error={failure} />
        </Column>
      )}
      <ScrollBody ref={(body) => scroller.setScroller(body)}>
        <View ref={(content) => scroller.setContent(content)} collapsable={false}>
          <Column gap={SPACE.section}>
            <View ref={(row) => scroller.setRow('name', row)} collapsable={false}>
              <Labelled label="Field name" error={shownErrors.name}>
                <TextField
                  label="Field name"
                  autoFocus={!before}
                  value={form.name}
                  invalid={Boolean(shownErrors.name)}
                  onChangeText={(name) => update({ name })}
                />
              </Labelled>
            </View>
            <TypeChoice
              type={form.type}
              isLocked={isTypeLocked}
              onChange={(type) => update({ type, ...(!rules.searchText && { searchable: true }) })}
            />
            {roles.length > 0 && (
              <RoleChoice
                role={edit.spec.role}
                offered={roles}
                others={others}
                onChange={(role) => update(before ? withRole(edit.spec, role) : { role })}
              />
            )}
            {Settings && (
              <View ref={(row) => scroller.setRow('settings', row)} collapsable={false}>
                <Settings
                  form={form}
                  spec={edit.spec}
                  errors={shownErrors}
                  sharesCurrency={
                    before && edit.spec.currency !== before.currency
                      ? others.filter(lacksCurrency)
                      : []
                  }
                  update={update}
                />
              </View>
            )}
          </Column>
        </View>
        <Card gap={0} padding={SPACE.hair}>
          <SwitchRow
            label="Required"
            isOn={form.required}
            onChange={(required) => update({ required })}
          />
          <SwitchRow
            label="Shown in list"
            help={isAlwaysListed ? 'Its role puts it there.' : undefined}
            disabled={isAlwaysListed}
            isOn={isAlwaysListed || form.showInList}
            onChange={(showInList) => update({ showInList })}
          />
          <SwitchRow
            label="Searchable"
            help={rules.searchText ? undefined : 'This type holds no text to search.'}
            disabled={!rules.searchText}
            isOn={edit.spec.searchable}
            onChange={(searchable) => update({ searchable })}
          />
        </Card>
        <Text small quiet>
          {note}
        </Text>
      </ScrollBody>
    </FullScreen>
  );
}
