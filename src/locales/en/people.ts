export const people = {
  noRoles: 'No role',
  nobodyHolds:
    'Nobody has this role yet. The registrar gives roles under People.',
};
