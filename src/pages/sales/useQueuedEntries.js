import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectWritesOfKind } from '../../selectors/writeQueue';
import { SALES_ENTRY_KIND } from '../../sync/writeKinds/salesEntry';

/** Returns the queued entries that match the filter, newest first, each with its `write`. */
export const useQueuedEntries = ({ planId, storeId, startDate, endDate }) => {
  const writes = useSelector(state => selectWritesOfKind(state, SALES_ENTRY_KIND));
  return useMemo(
    () =>
      writes
        .map(write => ({ ...write.payload, id: write.id, write }))
        .filter(
          entry =>
            (!planId || entry.planId === planId) &&
            (!storeId || entry.storeId === storeId) &&
            (!startDate || (entry.date >= startDate && entry.date <= endDate))
        )
        .reverse(),
    [writes, planId, storeId, startDate, endDate]
  );
};

export const filterByWriteStatus = (entries, status) =>
  entries.filter(({ write }) => write?.status === status);
