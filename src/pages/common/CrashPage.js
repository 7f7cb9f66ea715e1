import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '../../globalStyles';
import { EmptyState } from '../../widgets/EmptyState';

/** Replaces the app after a render error. Restarting reloads the session and the queue. */
export const CrashPage = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          actionLabel={t('common.crash.action')}
          actionIcon="refresh"
          onAction={() => resetErrorBoundary()}
        />
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: colors.background, flex: 1 },
  content: { flexGrow: 1 },
});
