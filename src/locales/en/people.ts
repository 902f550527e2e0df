export const people = {
  title: 'People',
  person: 'Person',
  add: 'New person',
  search: 'Name, e-mail or document',
  empty: 'Add a person, or open one to give them this role.',
  unnamed: 'No name yet',
  document: 'Identity document',
  noDocument: 'No document recorded',
  emailHint: 'They sign in with a code sent to this address.',
  roles: 'Roles',
  rolesHint: 'A change applies at once, on every device.',
  changeRoles: 'Change roles',
  records: 'Student records',
  saved: 'Person saved',
  rolesSaved: 'Roles saved',
  noRoles: 'No role',
  nobodyHolds:
    'Nobody has this role yet. The registrar gives roles under People.',
  account: {
    badge: 'Disabled',
    disable: 'Disable account',
    enable: 'Enable account',
    disableSummary:
      'They are signed out everywhere, and cannot sign in until you enable the account. Their records stay.',
    enableSummary: 'They can sign in again, with the roles they had.',
    disabled: 'Account disabled',
    enabled: 'Account enabled',
  },
  log: {
    fields: {
      fullName: 'Full name',
      docNumber: 'Identity document',
      roles: 'Roles',
      disabled: 'Account disabled',
    },
  },
};
