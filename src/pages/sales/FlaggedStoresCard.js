import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { salesApi } from '../../api/salesApi';
import { colors, spacing, tones } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Card } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { Text } from '../../widgets/Text';

const MAX_NAME_COUNT = 3;

/** The stores to call: how many have no recent figures, and the best sellers among them. */
export const FlaggedStoresCard = ({ planId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  // The table's first page, which is prefetched. In a large chain it may hold no flagged store.
  const { data } = usePagedList(salesApi.endpoints.listStoreTotals, { planId });
  const count = data?.noRecentFiguresCount;
  if (!count) return null;

  const storeNames = data.items
    .filter(({ hasNoRecentFigures }) => hasNoRecentFigures)
    .slice(0, MAX_NAME_COUNT)
    .map(({ storeName }) => storeName);
  const names = storeNames.join(', ');
  const otherCount = count - storeNames.length;

  return (
    <Card
      onPress={() => navigation.navigate(ROUTES.PLAN_STORES, { planId, hasNoRecentFigures: true })}
      style={styles.card}
    >
      <Icon name="alert" size={18} color={colors.warning} />
      <View style={styles.text}>
        <Text variant="captionStrong" color="warning">
          {t('sales.stores.flaggedCount', { count, amount: format.number(count) })}
        </Text>
        {storeNames.length > 0 && (
          <Text variant="caption" numberOfLines={2}>
            {otherCount > 0
              ? t('sales.stores.namesAndOthers', { names, amount: format.number(otherCount) })
              : names}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} color={colors.warning} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: tones.warning.backgroundColor,
    borderWidth: 0,
    flexDirection: 'row',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
