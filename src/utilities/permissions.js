export const ROLES = {
  MANAGER: 'manager',
  REP: 'rep',
  COORDINATOR: 'chain_coordinator',
  EMPLOYEE: 'store_employee',
};

/** Which tabs, rows and actions a role is offered. The server enforces the same rules. */
export const getPermissions = role => ({
  isSupplierStaff: role === ROLES.MANAGER || role === ROLES.REP,
  canEditChains: role === ROLES.MANAGER,
  canReadPlans: role !== ROLES.EMPLOYEE,
  canEditPlans: role === ROLES.MANAGER,
  canCreateTasks: role !== ROLES.EMPLOYEE,
  canReadTeam: role !== ROLES.EMPLOYEE,
  canInvite: role === ROLES.MANAGER || role === ROLES.COORDINATOR,
  canEditOrganisation: role === ROLES.MANAGER,
});
