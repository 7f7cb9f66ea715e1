import { messageApi } from '../../api/messageApi';
import { useResource } from '../../hooks/useResource';

export const useUnreadCount = () =>
  useResource(messageApi.endpoints.getUnreadCount).data?.unreadCount ?? 0;
