// A role says what a field means, so that nothing depends on its name, position or decimals.
import { sameName } from './naming';
import type { FieldDef, FieldType, Role } from '../types';

interface RoleRules {
  label: string;
  types: FieldType[];
  /** By preference. A field from an older release or a spreadsheet gets the role by its name. */
  usualNames: string[];
  /** Where it is stated, the role decides. */
  isMoney?: boolean;
  isNeverNegative?: boolean;
  /** Several fields of a collection may have it. */
  isShared?: boolean;
}

export const ROLE_RULES: Record<Role, RoleRules> = {
  title: { label: 'Title', types: ['text'], usualNames: ['Name', 'Title'] },
  series: { label: 'Series', types: ['text', 'choices'], usualNames: ['Series'] },
  boxNumber: {
    label: 'Box number',
    types: ['number', 'text'],
    usualNames: ['Number'],
    isMoney: false,
    isNeverNegative: true,
  },
  boxCode: {
    label: 'Lettered number',
    types: ['text'],
    usualNames: ['Lettered number', 'Box code'],
  },
  paid: {
    label: 'Paid',
    types: ['number'],
    usualNames: ['Purchase price'],
    isMoney: true,
    isNeverNegative: true,
  },
  value: {
    label: 'Value',
    types: ['number'],
    usualNames: ['Current value', 'Value'],
    isMoney: true,
    isNeverNegative: true,
  },
  quantity: {
    label: 'Quantity',
    types: ['number'],
    usualNames: ['Quantity'],
    isMoney: false,
    isNeverNegative: true,
  },
  condition: { label: 'Condition', types: ['choices'], usualNames: ['Condition'] },
  boughtOn: { label: 'Bought on', types: ['date'], usualNames: ['Purchase date', 'Bought on'] },
  variant: {
    label: 'Variant',
    types: ['choices', 'text', 'checkbox'],
    usualNames: ['Variant', 'Exclusive', 'Chase'],
    isShared: true,
  },
  barcode: { label: 'Barcode', types: ['text'], usualNames: ['Barcode', 'UPC', 'EAN', 'JAN'] },
  lentTo: { label: 'Lent to', types: ['text'], usualNames: ['Lent to'] },
  soldFor: {
    label: 'Sold for',
    types: ['number'],
    usualNames: ['Sold for'],
    isMoney: true,
    isNeverNegative: true,
  },
  soldOn: { label: 'Sold on', types: ['date'], usualNames: ['Sold on'] },
};

export const ROLES = Object.keys(ROLE_RULES) as Role[];

type Cast = Pick<FieldDef, 'name' | 'type' | 'role' | 'isMoney'>;

export function rolesFor(type: FieldType): Role[] {
  return ROLES.filter((role) => ROLE_RULES[role].types.includes(type));
}

export function fieldWithRole<F extends Cast>(role: Role, fields: F[]): F | undefined {
  return fields.find((field) => field.role === role);
}

export function fieldsWithRole<F extends Cast>(role: Role, fields: F[]): F[] {
  return fields.filter((field) => field.role === role);
}

/** Whether at most one field of a collection may have it. */
export function isSingleRole(role: Role | null): role is Role {
  return role !== null && !ROLE_RULES[role].isShared;
}

export const isMoneyByRole = (role: Role | null): boolean | undefined =>
  role ? ROLE_RULES[role].isMoney : undefined;

type Priced = Pick<FieldDef, 'role' | 'isMoney' | 'currency' | 'decimals'>;

/** A field that its role made money stays so only if it has a currency or cents. */
export function withRole(field: Priced, role: Role | null): Pick<FieldDef, 'role' | 'isMoney'> {
  const isPrice = Boolean(field.currency) || field.decimals > 0;
  return { role, isMoney: isMoneyByRole(field.role) ? isPrice : field.isMoney };
}

/** Each role stays with the first field that claims it and can hold it. */
export function withRolesSettled<F extends Cast>(fields: F[]): F[] {
  const taken = new Set<Role | null>();
  return fields.map((field) => {
    const keepsRole =
      field.role && !taken.has(field.role) && rolesFor(field.type).includes(field.role);
    const role = keepsRole ? field.role : null;
    if (isSingleRole(role)) taken.add(role);
    const isMoney = isMoneyByRole(role) ?? field.isMoney;
    return role === field.role && isMoney === field.isMoney ? field : { ...field, role, isMoney };
  });
}

/** Takes the holder's role from whichever other field has it. */
export function withRoleMovedTo<F extends Priced>(holder: F, fields: F[]): F[] {
  return fields.map((field) =>
    field !== holder && isSingleRole(field.role) && field.role === holder.role
      ? { ...field, ...withRole(field, null) }
      : field,
  );
}

/** Gives each vacant role to a field without one that has a usual name for it. */
export function withUsualRoles<F extends Cast>(fields: F[], roles: Role[] = ROLES): F[] {
  const cast = [...fields];
  for (const role of roles.filter((one) => !isSingleRole(one) || !fieldWithRole(one, fields))) {
    const { types, usualNames } = ROLE_RULES[role];
    const places = usualNames
      .map((name) =>
        cast.findIndex(
          (field) => !field.role && types.includes(field.type) && sameName(field.name, name),
        ),
      )
      .filter((index) => index >= 0);
    for (const at of isSingleRole(role) ? places.slice(0, 1) : places)
      cast[at] = { ...cast[at]!, role };
  }
  return withRolesSettled(cast);
}
