// The settings of a field that is made for a column.
import { LIMITS } from '@/constants/limits';

import { rulesOf } from '../fields';
import { decimalsOf } from '../values/numbers';
import { ROLE_RULES } from '../template/roles';
import { FIGURE_DEFAULT, fieldSpec, type FieldSpec } from '../template/templates';
import type { FieldType, Role } from '../types';
import { currencyMeantBy, isInexact, readAmount } from './amounts';
import { inTurns } from './inTurns';
import { meaningOf, headingKey, namesMoney } from './meanings';
import { optionSettings } from './options';
import { onceFor, type Context } from './readColumn';
import type { Style } from './styles';
import type { Column } from './table';

const MONEY_DECIMALS = 2;

async function decimalsIn(
  column: Column,
  { decimalMark }: Style,
  isMoney: boolean,
  { job }: Context,
) {
  return onceFor(column, ['decimals', decimalMark, isMoney], async () => {
    let decimals = 0;
    await inTurns(column.distinct, job, (cell) => {
      const own = decimalsOf(readAmount(cell, decimalMark) ?? 0);
      if (own <= decimals) return;
      decimals = Math.max(
        decimals,
        Math.min(own, isMoney && isInexact(cell) ? MONEY_DECIMALS : LIMITS.decimals),
      );
    });
    return decimals;
  });
}

async function numberSettings(column: Column, spec: FieldSpec, style: Style, context: Context) {
  const isMoney = spec.role
    ? Boolean(ROLE_RULES[spec.role].isMoney)
    : Boolean(style.currency || meaningOf(column.heading)?.usual.isMoney) ||
      namesMoney(column.heading);
  const decimals = await decimalsIn(column, style, isMoney, context);
  if (!isMoney) return { decimals };
  const currency = currencyMeantBy(style.currency, context);
  const usualDecimals = currency === 'JPY' || currency === 'KRW' ? 0 : MONEY_DECIMALS;
  return { isMoney, searchable: false, decimals: Math.max(decimals, usualDecimals), currency };
}

export async function newFieldFor(
  column: Column,
  { type, role }: { type: FieldType; role: Role | null },
  style: Style,
  context: Context,
): Promise<FieldSpec> {
  const usual = meaningOf(column.heading)?.usual;
  const name =
    usual && headingKey(usual.name) === headingKey(column.name) ? usual.name : column.name;
  const showInList = Boolean(role && FIGURE_DEFAULT.find((own) => own.role === role)?.showInList);
  const isUsual = usual?.type === type && usual.role === role;
  const spec = isUsual ? { ...usual, name } : fieldSpec(name, type, { role, showInList });

  const { settings } = rulesOf(spec);
  if (settings === 'options') return { ...spec, ...optionSettings(column, spec) };
  if (settings !== 'decimals') return spec;
  return { ...spec, ...(await numberSettings(column, spec, style, context)) };
}
