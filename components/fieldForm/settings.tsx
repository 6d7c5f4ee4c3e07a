// The parts of the field form that only some types have.
import type { ComponentType, ReactNode } from 'react';

import type { FieldForm, FieldFormErrors } from '@/catalog/template/fieldForm';
import type { FieldRules } from '@/catalog/fields/rules';
import { OPTIONS_ARE_FULL } from '@/catalog/template/naming';
import { showAmount, plainNumber } from '@/catalog/values/numbers';
import { isMoneyByRole } from '@/catalog/template/roles';
import type { FieldSpec } from '@/catalog/template/templates';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { SIGNED_KEYPAD } from '@/device/input/textInput';

import { TextRows } from '../TextRows';
import { Column, ErrorText, Labelled, Row, SwitchRow, Text, TextField } from '../themed';

interface SettingsProps {
  form: FieldForm;
  /** The field as the form now reads. */
  spec: FieldSpec;
  errors: FieldFormErrors;
  /** The other fields that a newly chosen currency will label. */
  sharesCurrency: FieldSpec[];
  update(change: Partial<FieldForm>): void;
}

const RANGE_LABELS = { min: 'Minimum', max: 'Maximum', step: 'Step' } as const;
const EXAMPLE_AMOUNT = 1250;

function Options({ form, errors, update }: SettingsProps): ReactNode {
  return (
    <Column gap={SPACE.section}>
      <SwitchRow
        tone="card"
        label="Choose one"
        help="Ticking an option unticks the others."
        isOn={form.chooseOne}
        onChange={(chooseOne) => update({ chooseOne })}
      />
      <SwitchRow
        tone="card"
        label="Sort A to Z"
        help="Otherwise items sort in the order of the options."
        isOn={form.sortsAlphabetically}
        onChange={(sortsAlphabetically) => update({ sortsAlphabetically })}
      />
      <Labelled label="Options" error={errors.options}>
        <TextRows
          hasColors
          rowName="Option"
          addLabel="Add option"
          rows={form.options}
          most={LIMITS.options}
          fullMessage={OPTIONS_ARE_FULL}
          onChange={(options) => update({ options })}
        />
      </Labelled>
    </Column>
  );
}

function Range({ form, errors, update }: SettingsProps): ReactNode {
  return (
    <Column gap={SPACE.hair}>
      <Row>
        {(['min', 'max', 'step'] as const).map((end) => (
          <Labelled key={end} grow label={RANGE_LABELS[end]}>
            <TextField
              label={RANGE_LABELS[end]}
              keyboardType={SIGNED_KEYPAD}
              value={form[end]}
              invalid={Boolean(errors.range)}
              onChangeText={(typed) => update({ [end]: typed })}
            />
          </Labelled>
        ))}
      </Row>
      <ErrorText>{errors.range}</ErrorText>
    </Column>
  );
}

function Amounts({ form, spec, errors, sharesCurrency, update }: SettingsProps): ReactNode {
  const decimals = spec.decimals >= 0 && spec.decimals <= LIMITS.decimals ? spec.decimals : 0;
  const example = showAmount(plainNumber(EXAMPLE_AMOUNT, decimals), spec, deviceLocale());
  return (
    <Column gap={SPACE.section}>
      {isMoneyByRole(spec.role) === undefined && (
        <SwitchRow
          tone="card"
          label="Money"
          help="Amounts of money are added up in Totals."
          isOn={spec.isMoney}
          onChange={(isMoney) => update({ isMoney })}
        />
      )}
      <Column gap={SPACE.hair}>
        <Row>
          <Labelled grow label="Decimals">
            <TextField
              label="Decimals"
              keyboardType="number-pad"
              value={form.decimals}
              invalid={Boolean(errors.decimals)}
              onChangeText={(typed) => update({ decimals: typed })}
            />
          </Labelled>
          {spec.isMoney && (
            <Labelled grow label="Currency (optional)">
              <TextField
                label="Currency"
                placeholder="Such as EUR"
                autoCapitalize="characters"
                autoCorrect={false}
                value={form.currency ?? ''}
                invalid={Boolean(errors.currency)}
                onChangeText={(currency) => update({ currency })}
              />
            </Labelled>
          )}
        </Row>
        <Text small quiet>
          {`Shown like ${example}.${spec.isMoney ? ' A currency is only a label: nothing is converted.' : ''}`}
        </Text>
        {spec.currency && sharesCurrency.length > 0 && (
          <Text small quiet>
            {`It also labels ${sharesCurrency.map(({ name }) => name).join(', ')}.`}
          </Text>
        )}
        <ErrorText>{errors.decimals}</ErrorText>
        <ErrorText>{errors.currency}</ErrorText>
      </Column>
    </Column>
  );
}

export const SETTINGS: Record<
  NonNullable<FieldRules<unknown, unknown>['settings']>,
  ComponentType<SettingsProps>
> = { options: Options, range: Range, decimals: Amounts };
