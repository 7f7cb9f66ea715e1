import { ROUTES } from '../../navigation/routes';
import { ConversationPage } from './ConversationPage';
import { ConversationsPage } from './ConversationsPage';
import { NewConversationPage } from './NewConversationPage';

export const MESSAGE_SCREENS = [
  { name: ROUTES.CONVERSATIONS, component: ConversationsPage },
  { name: ROUTES.CONVERSATION, component: ConversationPage },
  { name: ROUTES.NEW_CONVERSATION, component: NewConversationPage, isForm: true },
];
