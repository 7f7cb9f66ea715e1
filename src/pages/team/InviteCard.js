import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Avatar } from '../../widgets/Avatar';
import { Card } from '../../widgets/Card';
import { ListRow } from '../../widgets/ListRow';
import { AccessDetails } from './AccessDetails';

/** An invite's sender, role and scope. `children` is its action. */
export const InviteCard = ({ invite, title, icon, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sender = t('team.invite.sender', { name: format.personName(invite.createdByName) });

  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar icon={icon} />}
        title={title}
        subtitle={format.details(sender, format.timestampDay(invite.createdAt))}
      />
      <View style={styles.details}>
        <AccessDetails access={invite} />
        {children && <View style={styles.action}>{children}</View>}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  details: { borderColor: colors.border, borderTopWidth: 1, gap: spacing.sm, padding: spacing.lg },
  action: { marginTop: spacing.xs },
});
