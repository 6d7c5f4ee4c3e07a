// A role says what a field means, so that nothing depends on its name, position or decimals.
import { sameName } from './naming';
import type { FieldDef, FieldType, Role } from './types';

interface RoleRules {
  label: string;
  types: FieldType[];
  /** By preference. A field from an older release or a spreadsheet gets the role by its name. */
  usualNames: string[];
  isMoney?: boolean;
}

export const ROLE_RULES: Record<Role, RoleRules> = {
  title: { label: 'Title', types: ['text'], usualNames: ['Name', 'Title'] },
  series: { label: 'Series', types: ['text', 'choices'], usualNames: ['Series'] },
  boxNumber: { label: 'Box number', types: ['number', 'text'], usualNames: ['Number'] },
  boxCode: { label: 'Box code', types: ['text'], usualNames: ['Box code'] },
  paid: { label: 'Paid', types: ['number'], usualNames: ['Purchase price'], isMoney: true },
  value: {
    label: 'Value',
    types: ['number'],
    usualNames: ['Current value', 'Value'],
    isMoney: true,
  },
  quantity: { label: 'Quantity', types: ['number'], usualNames: ['Quantity'] },
};

export const ROLES = Object.keys(ROLE_RULES) as Role[];

type Cast = Pick<FieldDef, 'name' | 'type' | 'role' | 'isMoney'>;

export function rolesFor(type: FieldType): Role[] {
  return ROLES.filter((role) => ROLE_RULES[role].types.includes(type));
}

export function fieldWithRole<F extends Cast>(role: Role, fields: F[]): F | undefined {
  return fields.find((field) => field.role === role);
}

/** Each role stays with the first field that claims it and can hold it. */
export function withRolesSettled<F extends Cast>(fields: F[]): F[] {
  const taken = new Set<Role | null>();
  return fields.map((field) => {
    const keepsRole =
      field.role && !taken.has(field.role) && rolesFor(field.type).includes(field.role);
    const role = keepsRole ? field.role : null;
    taken.add(role);
    const isMoney = field.isMoney || Boolean(role && ROLE_RULES[role].isMoney);
    return role === field.role && isMoney === field.isMoney ? field : { ...field, role, isMoney };
  });
}

/** Takes the holder's role from whichever other field has it. */
export function withRoleMovedTo<F extends Cast>(holder: F, fields: F[]): F[] {
  return fields.map((field) =>
    field !== holder && field.role && field.role === holder.role ? { ...field, role: null } : field,
  );
}

/** Gives each vacant role to a field without one that has a usual name for it. */
export function withUsualRoles<F extends Cast>(fields: F[]): F[] {
  const cast = [...fields];
  for (const role of ROLES.filter((candidate) => !fieldWithRole(candidate, fields))) {
    const { types, usualNames } = ROLE_RULES[role];
    const [at] = usualNames
      .map((name) =>
        cast.findIndex(
          (field) => !field.role && types.includes(field.type) && sameName(field.name, name),
        ),
      )
      .filter((index) => index >= 0);
    if (at !== undefined) cast[at] = { ...cast[at]!, role };
  }
  return withRolesSettled(cast);
}
