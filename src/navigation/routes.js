export const ROUTES = {
  // Before the workspace
  SIGN_IN: 'SignIn',
  SIGN_IN_CODE: 'SignInCode',
  CREATE_ORGANISATION: 'CreateOrganisation',

  // Tabs
  TABS: 'Tabs',
  DASHBOARD: 'Dashboard',
  CHAINS: 'Chains',
  PLANS: 'Plans',
  TASKS: 'Tasks',
  MORE: 'More',

  // Chains
  CHAIN: 'Chain',
  CHAIN_FORM: 'ChainForm',
  STORES: 'Stores',
  STORE: 'Store',
  STORE_FORM: 'StoreForm',

  // Plans

  // Uploads

  // Tasks

  // Messages

  // Team and profile

  // Sync
  WRITE_QUEUE: 'WriteQueue',
};
