import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../widgets/ActionBar';
import { Button } from '../../widgets/Button';
import { useDirectConversation } from './useDirectConversation';

/** The footer of a member's page. */
export const MessageMemberButton = ({ uid }) => {
  const { t } = useTranslation();
  const [openConversation, openingUid] = useDirectConversation('navigate');

  return (
    <ActionBar>
      <Button
        icon="message-outline"
        label={t('messages.writeToMember')}
        isLoading={openingUid === uid}
        onPress={() => openConversation(uid)}
      />
    </ActionBar>
  );
};
