import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { ROUTES } from '../../navigation/routes';
import { Avatar } from '../../widgets/Avatar';
import { IconButton } from '../../widgets/IconButton';
import { ListRow } from '../../widgets/ListRow';
import { StatusChip } from '../../widgets/StatusChip';
import { useContactLinks } from './useContactLinks';

/** A member or a contact. A role that cannot open the member's page can call them from here. */
export const MemberRow = ({ member }) => {
  const { uid, name, phone, role, stores = [], deletionRequestedAt } = member;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { canReadTeam } = usePermissions();
  const { callPhone } = useContactLinks(member);
  const isSelf = useMembership().uid === uid;

  const openMember = () => navigation.navigate(ROUTES.MEMBER, { uid });

  const storeText =
    stores.length > 1 ? t('team.storeCount', { count: stores.length }) : stores[0]?.name;
  const callButton = !canReadTeam && !isSelf && Boolean(phone) && (
    <View style={styles.callButton}>
      <IconButton icon="phone-outline" label={t('team.call', { name })} onPress={callPhone} />
    </View>
  );

  return (
    <ListRow
      leading={<Avatar name={name} tone={deletionRequestedAt ? 'neutral' : 'info'} />}
      title={isSelf ? t('team.self', { name }) : name}
      subtitle={format.details(t(`common.roles.${role}`), storeText)}
      trailing={callButton}
      onPress={canReadTeam ? openMember : undefined}
    >
      {Boolean(deletionRequestedAt) && (
        <StatusChip tone="warning" icon="delete-clock-outline" label={t('team.deletionPending')} />
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  callButton: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});
