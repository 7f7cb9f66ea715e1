import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { colors } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useOwnChainName } from '../../hooks/useOwnChainName';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSignOut } from '../../hooks/useSignOut';
import { getCountryName } from '../../localization/regions';
import { describeTimeZone } from '../../localization/timeZones';
import { ROUTES } from '../../navigation/routes';
import { selectProfile } from '../../selectors/session';
import { Card } from '../../widgets/Card';
import { DetailRow } from '../../widgets/DetailRow';
import { Icon } from '../../widgets/Icon';
import { ListRow } from '../../widgets/ListRow';
import { SectionHeader } from '../../widgets/SectionHeader';
import { SegmentedControl } from '../../widgets/SegmentedControl';
import { Text } from '../../widgets/Text';
import { Page } from '../common/Page';
import { ScrollContent } from '../common/ScrollContent';

// Each language is named in itself, so that its speakers can find it.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

const LanguageCard = () => {
  const { t, i18n } = useTranslation();
  const saveProfile = useSaveProfile();
  const [changeLanguage, isChanging] = useAction(language => saveProfile({ language }));

  return (
    <Card>
      <SectionHeader title={t('profile.language')} />
      <SegmentedControl
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        disabled={isChanging}
        onChange={changeLanguage}
      />
      <Text variant="caption" color="secondaryText">
        {t('profile.languageHint')}
      </Text>
    </Card>
  );
};

const OrganisationCard = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { organisation, role } = useMembership();
  const chainName = useOwnChainName();
  const { canEditOrganisation } = usePermissions();

  return (
    <Card>
      <SectionHeader
        title={t('profile.organisation.title')}
        actionLabel={canEditOrganisation && t('profile.editShort')}
        onAction={() => navigation.navigate(ROUTES.ORGANISATION_FORM)}
      />
      <DetailRow label={t('profile.organisation.supplier')} value={organisation.name} />
      <DetailRow
        label={t('signIn.organisation.country')}
        value={getCountryName(organisation.country, i18n.language)}
      />
      <DetailRow
        label={t('profile.organisation.timeZone')}
        value={describeTimeZone(organisation.timeZone, i18n.language)}
      />
      <DetailRow label={t('profile.organisation.role')} value={t(`common.roles.${role}`)} />
      {Boolean(chainName) && (
        <DetailRow label={t('profile.organisation.chain')} value={chainName} />
      )}
    </Card>
  );
};

export const ProfilePage = ({ navigation }) => {
  const { t } = useTranslation();
  const { name, email, phone } = useSelector(selectProfile);
  const signOut = useSignOut();

  return (
    <Page title={t('profile.title')} offlineMessage={t('profile.offline')}>
      <ScrollContent>
        <Card>
          <SectionHeader
            title={t('profile.details')}
            actionLabel={t('profile.editShort')}
            onAction={() => navigation.navigate(ROUTES.PROFILE_FORM)}
          />
          <DetailRow label={t('profile.name')} value={name} />
          <DetailRow label={t('profile.email')} value={email} />
          <DetailRow label={t('profile.phone')} value={phone ?? t('profile.noPhone')} />
        </Card>
        <LanguageCard />
        <OrganisationCard />
        <Card isFlush>
          <ListRow
            leading={<Icon name="logout" />}
            title={t('signIn.signOut.action')}
            hasChevron={false}
            onPress={signOut}
          />
          <ListRow
            hasDivider
            leading={<Icon name="delete-outline" color={colors.error} />}
            title={t('profile.deletion.action')}
            titleColor="error"
            onPress={() => navigation.navigate(ROUTES.DELETION)}
          />
        </Card>
      </ScrollContent>
    </Page>
  );
};
