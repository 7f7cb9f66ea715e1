import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Card } from '../../widgets/Card';
import { CardRows } from '../../widgets/CardRows';
import { Icon } from '../../widgets/Icon';
import { ListRow } from '../../widgets/ListRow';
import { SectionHeader } from '../../widgets/SectionHeader';
import { LoadState } from '../common/LoadState';

const MAX_ROW_COUNT = 8;
const ACTION_ICONS = {
  entered: 'plus-circle-outline',
  corrected: 'pencil-outline',
  voided: 'cancel',
  replaced: 'tray-arrow-up',
  restored: 'restore',
};

/** Returns the revisions, newest first, and then the entry's creation, each with its new value. */
const buildEvents = ({ history, value, authorName, createdAt }) =>
  [...history, { action: 'entered', previousValue: 0, authorName, createdAt }].map(
    (event, index) => ({
      ...event,
      key: history.length - index,
      value: history[index - 1]?.previousValue ?? value,
    })
  );

/** @param {import('../../hooks/useResource').Resource} props.resource Of `getEntry`. */
export const EntryHistory = ({ resource }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const entry = resource.data;

  const renderEvent = ({ action, previousValue, value, authorName, createdAt }, index) => (
    <ListRow
      hasDivider={index > 0}
      leading={<Icon name={ACTION_ICONS[action]} />}
      title={t(`sales.history.${action}`, {
        previousAmount: format.value(previousValue, entry),
        amount: format.amount(value, entry),
      })}
      subtitle={format.details(format.personName(authorName), format.timestamp(createdAt))}
    />
  );

  return (
    <Card isFlush>
      <SectionHeader isInset title={t('sales.history.title')} />
      {entry ? (
        <CardRows
          title={t('sales.history.title')}
          items={buildEvents(entry)}
          maxRowCount={MAX_ROW_COUNT}
          renderItem={renderEvent}
        />
      ) : (
        <LoadState isCompact resource={resource} />
      )}
    </Card>
  );
};
