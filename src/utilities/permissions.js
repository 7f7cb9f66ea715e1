export const ROLES = {
  MANAGER: 'manager',
  REP: 'rep',
  COORDINATOR: 'chain_coordinator',
  EMPLOYEE: 'store_employee',
};

const GRANTABLE_ROLES = {
  [ROLES.MANAGER]: Object.values(ROLES),
  [ROLES.COORDINATOR]: [ROLES.EMPLOYEE],
};

export const isChainRole = role => role === ROLES.COORDINATOR || role === ROLES.EMPLOYEE;

/** Which tabs, rows and actions a role is offered. The server enforces the same rules. */
export const getPermissions = role => ({
  isSupplierStaff: role === ROLES.MANAGER || role === ROLES.REP,
  canEditChains: role === ROLES.MANAGER,
  canReadPlans: role !== ROLES.EMPLOYEE,
  canEditPlans: role === ROLES.MANAGER,
  canCreateTasks: role !== ROLES.EMPLOYEE,
  canReadTeam: role !== ROLES.EMPLOYEE,
  canInvite: role in GRANTABLE_ROLES,
  grantableRoles: GRANTABLE_ROLES[role] ?? [],
  canEditMembers: role === ROLES.MANAGER,
  canEditOrganisation: role === ROLES.MANAGER,
});
