import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/useSignOut';
import { Card } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { ListRow } from '../../widgets/ListRow';
import { Page } from '../common/Page';
import { ScrollContent } from '../common/ScrollContent';

export const MorePage = () => {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Page title={t('common.tabs.more')}>
      <ScrollContent>
        <Card isFlush>
          <ListRow
            title={t('signIn.signOut.action')}
            leading={<Icon name="logout" />}
            onPress={signOut}
          />
        </Card>
      </ScrollContent>
    </Page>
  );
};
