import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { ROUTES } from '../../navigation/routes';
import { Card } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { Text } from '../../widgets/Text';

// At normal text size three tiles fit a 320 dp screen; larger text wraps them.
const MIN_TILE_WIDTH = 88;
// Beyond this, a 390 dp screen would have room for only one tile on a line.
const MAX_TILE_SCALE = 1.6;

const CountTile = ({ label, count, icon, isAlert = false, onPress }) => {
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      aria-label={`${label}: ${format.number(count)}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * Math.min(fontScale, MAX_TILE_SCALE) }]}
    >
      <View style={styles.figure}>
        <Text variant="title" color={isAlert ? 'error' : 'text'}>
          {format.compact(count)}
        </Text>
        <Icon name={icon} size={18} color={isAlert ? colors.error : undefined} />
      </View>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Card>
  );
};

/** The overdue, open and unread counts. Each opens the list that it counts. */
export const CountTiles = ({ dashboard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTasks = status => navigation.navigate(ROUTES.TASKS, { status });

  return (
    <View style={styles.tiles}>
      <CountTile
        label={t('dashboard.overdue', { count: dashboard.overdueTaskCount })}
        count={dashboard.overdueTaskCount}
        icon="clock-alert-outline"
        isAlert={dashboard.overdueTaskCount > 0}
        onPress={() => openTasks('overdue')}
      />
      <CountTile
        label={t('dashboard.openTasks', { count: dashboard.openTaskCount })}
        count={dashboard.openTaskCount}
        icon="clipboard-text-outline"
        onPress={() => openTasks('open')}
      />
      <CountTile
        label={t('dashboard.unread')}
        count={dashboard.unreadMessageCount}
        icon="message-outline"
        onPress={() => navigation.navigate(ROUTES.CONVERSATIONS, { filter: 'unread' })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: 0, padding: spacing.md },
  figure: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
