import { refetchQueries } from '../api/api';
import { writesRemoved } from '../reducers/writeQueueReducer';
import { selectIsOnline } from '../selectors/session';
import { selectSentWrites } from '../selectors/writeQueue';
import { WRITE_KINDS } from './writeKinds';

/**
 * Refetches the open queries that provide `tags`, and those that the sent writes changed.
 * A sent write stays on screen until such a refetch succeeds, or the user would enter it again.
 */
export const pullChanges =
  (tags = []) =>
  async (dispatch, getState) => {
    const sentWrites = selectSentWrites(getState());
    const changedTags = [
      ...tags,
      ...sentWrites.flatMap(write => WRITE_KINDS[write.kind].getTags(write)),
    ];
    if (changedTags.length === 0) return;
    await dispatch(refetchQueries(changedTags));
    if (selectIsOnline(getState())) dispatch(writesRemoved(sentWrites.map(({ id }) => id)));
  };
