import { refetchQueries } from '../api/api';
import { writesRemoved } from '../reducers/writeQueueReducer';
import { selectSentWrites } from '../selectors/writeQueue';
import { WRITE_KINDS } from './writeKinds';

/**
 * Refetches the open queries that provide `tags`, and those that the sent writes changed.
 * A sent write stays on screen until such a refetch succeeds, or the user would enter it again.
 * Resolves to whether every request got a reply.
 */
export const pullChanges =
  (tags = []) =>
  async (dispatch, getState) => {
    const sentWrites = selectSentWrites(getState());
    const changedTags = [
      ...tags,
      ...sentWrites.flatMap(write => WRITE_KINDS[write.kind].getTags(write)),
    ];
    if (changedTags.length === 0) return true;
    const isComplete = await dispatch(refetchQueries(changedTags));
    if (isComplete) dispatch(writesRemoved(sentWrites.map(({ id }) => id)));
    return isComplete;
  };
