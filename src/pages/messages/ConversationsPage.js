import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { messageApi } from '../../api/messageApi';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Chip, ChipBar } from '../../widgets/Chip';
import { EmptyState } from '../../widgets/EmptyState';
import { FloatingButton } from '../../widgets/FloatingButton';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { ConversationRow } from './ConversationRow';

const QUERIES_BY_FILTER = {
  all: {},
  unread: { isUnread: true },
  direct: { kind: 'direct' },
  task: { kind: 'task' },
};

export const ConversationsPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const list = usePagedList(messageApi.endpoints.listConversations, QUERIES_BY_FILTER[filter]);
  const startConversation = () => navigation.navigate(ROUTES.NEW_CONVERSATION);

  const toolbar = (
    <ChipBar>
      {Object.keys(QUERIES_BY_FILTER).map(name => (
        <Chip
          key={name}
          label={t(`messages.filters.${name}`)}
          isSelected={name === filter}
          onPress={() => setFilter(name)}
        />
      ))}
    </ChipBar>
  );

  return (
    <Page title={t('messages.title')} resource={list} toolbar={toolbar}>
      <PagedList
        list={list}
        hasFloatingButton
        emptyState={
          <EmptyState
            illustration="messages"
            title={t(`messages.empty.${filter}.title`)}
            message={t(`messages.empty.${filter}.message`)}
            actionLabel={t('messages.new')}
            onAction={startConversation}
          />
        }
        renderItem={conversation => <ConversationRow conversation={conversation} />}
      />
      {list.items.length > 0 && (
        <FloatingButton label={t('messages.new')} onPress={startConversation} />
      )}
    </Page>
  );
};
