import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isAccessError } from '../../api/sendRequest';
import { colors, spacing } from '../../globalStyles';
import { Header } from '../../widgets/Header';
import { IconButton } from '../../widgets/IconButton';
import { MessagesButton } from '../messages/MessagesButton';
import { ConnectionStatusButton } from './ConnectionStatusButton';
import { PageFooter } from './PageFooter';
import { StaleDataBanner } from './StaleDataBanner';

/**
 * The frame of every page: safe areas, keyboard avoidance, header and offline banner.
 *
 * @param {import('../../hooks/useResource').Resource} [props.resource] Whose age the banner gives.
 *   While access to it is denied, the page has no footer.
 * @param {string} [props.offlineMessage] Replaces that banner's text while offline.
 * @param {import('react').ReactNode} [props.headerActions] Such as an `OverflowMenu`.
 * @param {import('react').ReactNode} [props.toolbar] Search and filters, which do not scroll.
 * @param {import('react').ReactNode} [props.footer] An `ActionBar` or a composer.
 */
export const Page = ({
  title,
  subtitle,
  resource,
  offlineMessage,
  headerActions,
  toolbar,
  footer,
  isForm = false,
  hasConnectionStatus = true,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const hasFooter = Boolean(footer) && !isAccessError(resource?.error);

  const backButton = !isTab && navigation.canGoBack() && (
    <IconButton
      icon={isForm ? 'close' : 'arrow-left'}
      label={t(isForm ? 'common.close' : 'common.back')}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    // The keyboard covers the bottom inset, so the offset takes it out of the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.page,
        { paddingLeft: insets.left, paddingRight: insets.right, paddingTop: insets.top },
      ]}
    >
      <Header title={title} subtitle={subtitle} leading={backButton}>
        {hasConnectionStatus && <ConnectionStatusButton />}
        {isTab && <MessagesButton />}
        {headerActions}
      </Header>
      <StaleDataBanner resource={resource} offlineMessage={offlineMessage} />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.content}>{children}</View>
      {hasFooter && <PageFooter>{footer}</PageFooter>}
      <View style={[hasFooter && styles.footerInset, { height: bottomInset }]} />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: colors.background, flex: 1 },
  toolbar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  content: { flex: 1 },
  footerInset: { backgroundColor: colors.surface },
});
