const ROLES = ['employee', 'manager', 'admin'];

export const buildRoleOptions = t =>
  ROLES.map(role => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`staff.roleDescriptions.${role}`),
  }));
