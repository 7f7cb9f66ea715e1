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
  PLAN: 'Plan',
  PLAN_FORM: 'PlanForm',
  SCOPED_PLANS: 'ScopedPlans',
  PLAN_STORES: 'PlanStores',
  PLAN_STORE: 'PlanStore',
  ENTRIES: 'Entries',
  ENTRY: 'Entry',
  ENTRY_FORM: 'EntryForm',
  ENTRY_CORRECTION: 'EntryCorrection',

  // Uploads
  SALES_UPLOAD: 'SalesUpload',
  STORE_UPLOAD: 'StoreUpload',
  UPLOAD_HISTORY: 'UploadHistory',

  // Tasks
  TASK: 'Task',
  STORE_TASKS: 'StoreTasks',
  NEW_TASK: 'NewTask',
  EDIT_TASK: 'EditTask',
  REASSIGN_TASK: 'ReassignTask',
  SUBMIT_PROOF: 'SubmitProof',
  REJECT_TASK: 'RejectTask',

  // Messages
  CONVERSATIONS: 'Conversations',
  CONVERSATION: 'Conversation',
  NEW_CONVERSATION: 'NewConversation',

  // Statistics
  STATISTICS: 'Statistics',

  // Team and profile
  TEAM: 'Team',
  MEMBER: 'Member',
  MEMBER_FORM: 'MemberForm',
  INVITE_FORM: 'InviteForm',
  CONTACTS: 'Contacts',
  ACCEPT_INVITE: 'AcceptInvite',
  WELCOME: 'Welcome',
  PROFILE: 'Profile',
  PROFILE_FORM: 'ProfileForm',
  ORGANISATION_FORM: 'OrganisationForm',
  DELETION: 'Deletion',
  DELETION_PENDING: 'DeletionPending',

  // Sync
  WRITE_QUEUE: 'WriteQueue',
};
