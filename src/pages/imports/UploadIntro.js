import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { Illustration } from '../../widgets/Illustration';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';

const TEMPLATE_CACHE_KEY = 'upload-template';

/**
 * Explains the file to pick, and shares a template.
 * @param {'sales' | 'stores'} props.kind
 * @param {{role: string, label?: string, isOptional?: boolean}[]} props.roles
 */
export const UploadIntro = ({ kind, id, roles, templateEndpoint }) => {
  const { t, i18n } = useTranslation();
  const { files, share } = usePlatform();
  const [fetchTemplate] = templateEndpoint.useMutation();

  const [shareTemplate, isSharing] = useAction(async () => {
    const { mime, data } = await fetchTemplate({ id, language: i18n.language }).unwrap();
    const name = `${t(`imports.${kind}.templateName`)}.xlsx`;
    const uri = await files.writeCacheFile(TEMPLATE_CACHE_KEY, name, data);
    await share.shareFile({ uri, name, mime });
  });

  return (
    <>
      <View style={styles.lead}>
        <Illustration name="upload" />
        <Text color="secondaryText" style={styles.centred}>
          {t(`imports.${kind}.intro`)}
        </Text>
      </View>
      <Card>
        <SectionHeader title={t('imports.expectedColumns')} />
        <View style={styles.table}>
          {roles.map(({ role, label = t(`imports.choices.${role}`), isOptional }, index) => (
            <View key={role} style={[styles.row, index % 2 === 0 && styles.stripe]}>
              <Text variant="bodyMedium">
                {isOptional ? t('common.optional', { label }) : label}
              </Text>
              <Text variant="caption" color="secondaryText">
                {t(`imports.columnHints.${role}`)}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" color="secondaryText">
          {t('imports.limits')}
        </Text>
        <Button
          variant="text"
          icon="share-variant-outline"
          label={t('imports.shareTemplate')}
          isLoading={isSharing}
          onPress={shareTemplate}
          style={styles.templateButton}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  lead: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  centred: { textAlign: 'center' },
  table: {
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  row: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  stripe: { backgroundColor: colors.tableStripe },
  templateButton: { marginBottom: -spacing.sm },
});
