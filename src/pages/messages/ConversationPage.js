import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { messageApi } from '../../api/messageApi';
import { isAccessError } from '../../api/sendRequest';
import { useFormat } from '../../hooks/useFormat';
import { useResource } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Banner } from '../../widgets/Banner';
import { EmptyState } from '../../widgets/EmptyState';
import { IconButton } from '../../widgets/IconButton';
import { Page } from '../common/Page';
import { ResourceContent } from '../common/ScrollContent';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useMessages } from './useMessages';
import { useReadReceipt } from './useReadReceipt';

/** `params.title` stands in until the conversation loads, so that it can be written to offline. */
export const ConversationPage = ({ navigation, route: { params } }) => {
  const { conversationId, isReplying, isOpenedFromTask } = params;
  const { t } = useTranslation();
  const format = useFormat();
  const listRef = useRef(null);
  const { data: conversation } = useResource(messageApi.endpoints.getConversation, conversationId);
  const { list, messages } = useMessages(conversationId);
  useReadReceipt(conversationId, messages);

  const isDenied = isAccessError(list.error);
  const title = isDenied
    ? t('messages.title')
    : format.personName(conversation?.title ?? params.title);
  const taskId = conversation?.taskId;

  const taskButton = taskId && !isOpenedFromTask && (
    <IconButton
      icon="clipboard-check-outline"
      label={t('messages.openTask')}
      onPress={() => navigation.navigate(ROUTES.TASK, { taskId })}
    />
  );

  const footer =
    conversation?.canSend === false ? (
      <Banner isFullWidth tone="neutral" message={t('errors.recipient_left')} />
    ) : (
      <Composer
        conversationId={conversationId}
        title={title}
        autoFocus={isReplying}
        onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    );

  return (
    <Page
      title={title}
      subtitle={!isDenied && format.details(conversation?.storeName, conversation?.chainName)}
      resource={list}
      headerActions={taskButton}
      footer={footer}
    >
      {messages.length > 0 && !isDenied ? (
        <MessageList ref={listRef} list={list} messages={messages} />
      ) : (
        <ResourceContent resource={list} skeleton="bubbles">
          {() => (
            <EmptyState
              illustration="messages"
              title={t('messages.noMessages.title')}
              message={t(`messages.noMessages.${taskId ? 'task' : 'direct'}`)}
            />
          )}
        </ResourceContent>
      )}
    </Page>
  );
};
