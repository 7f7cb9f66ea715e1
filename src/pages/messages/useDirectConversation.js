import { useNavigation } from '@react-navigation/native';

import { useOpenDirectConversationMutation } from '../../api/messageApi';
import { useAction } from '../../hooks/useAction';
import { ROUTES } from '../../navigation/routes';

/**
 * Opens the conversation with a member, which the server creates on first use.
 *
 * @param {'navigate' | 'replace'} navigationMethod
 * @returns {[(memberUid: string) => Promise<void>, string | undefined]} The handler, and the uid
 *   whose conversation is opening.
 */
export const useDirectConversation = navigationMethod => {
  const navigation = useNavigation();
  const [requestConversation, { originalArgs }] = useOpenDirectConversationMutation();

  const [openConversation, isOpening] = useAction(async memberUid => {
    const { id: conversationId, title } = await requestConversation({ memberUid }).unwrap();
    if (!navigation.isFocused()) return;
    navigation[navigationMethod](ROUTES.CONVERSATION, { conversationId, title, isReplying: true });
  });

  return [openConversation, isOpening ? originalArgs?.memberUid : undefined];
};
