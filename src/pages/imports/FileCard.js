import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Avatar } from '../../widgets/Avatar';
import { Card } from '../../widgets/Card';
import { IconButton } from '../../widgets/IconButton';
import { ListRow } from '../../widgets/ListRow';
import { Footnote } from './Footnote';

/** The picked file, what it holds, and which of its rows are left out. */
export const FileCard = ({ upload: { file, preview, activity, pickFile }, details = [] }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = preview?.rows;
  const describeCount = (key, count) => t(key, { count, amount: format.number(count) });
  const ignored = Object.entries(rows?.ignoredCounts ?? {}).map(([reason, count]) =>
    describeCount(`imports.ignored.${reason}`, count)
  );
  const size = rows
    ? describeCount('imports.rowCount', rows.acceptedCount + rows.skippedCount)
    : format.fileSize(file.sizeBytes);

  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar icon="file-table-outline" tone="success" />}
        title={file.name}
        subtitle={format.details(size, ...details)}
        trailing={
          activity !== 'commit' && (
            <IconButton
              icon="swap-horizontal"
              label={t('imports.chooseOther')}
              onPress={pickFile}
            />
          )
        }
        style={styles.row}
      />
      {ignored.length > 0 && (
        <Footnote>{t('imports.ignored.list', { list: ignored.join(', ') })}</Footnote>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
});
