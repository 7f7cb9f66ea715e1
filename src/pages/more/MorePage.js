import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/useMembership';
import { useOwnChainName } from '../../hooks/useOwnChainName';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSignOut } from '../../hooks/useSignOut';
import { ROUTES } from '../../navigation/routes';
import { selectProfile } from '../../selectors/session';
import { Avatar } from '../../widgets/Avatar';
import { Card } from '../../widgets/Card';
import { CountBadge } from '../../widgets/CountBadge';
import { Icon } from '../../widgets/Icon';
import { ListRow } from '../../widgets/ListRow';
import { PersonHeader } from '../../widgets/PersonHeader';
import { Page } from '../common/Page';
import { ScrollContent } from '../common/ScrollContent';
import { useUnreadCount } from '../messages/useUnreadCount';
import { PendingInviteBanner } from '../team/PendingInviteBanner';

// A row shows the `title` and `summary` strings of its `topic`.
const ROWS = [
  { route: ROUTES.STATISTICS, topic: 'statistics', icon: 'chart-bar', permission: 'canReadPlans' },
  { route: ROUTES.CONVERSATIONS, topic: 'messages', icon: 'message-outline' },
  { route: ROUTES.TEAM, topic: 'team', icon: 'account-group-outline', permission: 'canReadTeam' },
  { route: ROUTES.PROFILE, topic: 'profile', icon: 'account-cog-outline' },
];

export const MorePage = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const permissions = usePermissions();
  const { name, membership } = useSelector(selectProfile);
  const chainName = useOwnChainName();
  const signOut = useSignOut();
  const unreadCount = useUnreadCount();
  const rows = ROWS.filter(({ permission }) => !permission || permissions[permission]);

  return (
    <Page title={t('common.tabs.more')}>
      <ScrollContent refreshControl={useRefreshControl()}>
        <Card isFlush>
          <PersonHeader
            name={name}
            subtitle={format.details(
              t(`common.roles.${membership.role}`),
              chainName ?? membership.organisation.name
            )}
          />
        </Card>
        <PendingInviteBanner />
        <Card isFlush>
          {rows.map(({ route, topic, icon }, index) => (
            <ListRow
              key={topic}
              hasDivider={index > 0}
              leading={<Avatar icon={icon} />}
              title={t(`${topic}.title`)}
              subtitle={t(`${topic}.summary`)}
              trailing={route === ROUTES.CONVERSATIONS && <CountBadge count={unreadCount} />}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Card>
        <Card isFlush>
          <ListRow
            title={t('signIn.signOut.action')}
            leading={<Icon name="logout" />}
            hasChevron={false}
            onPress={signOut}
          />
        </Card>
      </ScrollContent>
    </Page>
  );
};
