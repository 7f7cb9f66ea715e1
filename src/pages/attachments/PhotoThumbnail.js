import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../globalStyles';
import { Icon } from '../../widgets/Icon';
import { Touchable } from '../../widgets/Touchable';
import { useAttachmentUri } from './useAttachmentUri';

export const PhotoThumbnail = ({ photo, size, onPress, onRemove }) => {
  const { t } = useTranslation();
  const { uri, error } = useAttachmentUri(photo);

  return (
    <View>
      <Touchable
        aria-label={t('attachments.openPhoto', { name: photo.name })}
        onPress={onPress}
        style={[styles.frame, { height: size, width: size }]}
      >
        {uri && <Image aria-hidden source={{ uri }} resizeMethod="resize" style={styles.image} />}
        {error && <Icon name="image-off-outline" size={24} />}
        {!uri && !error && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('attachments.remove', { name: photo.name })}
          onPress={() => onRemove(photo)}
          style={styles.removeTarget}
        >
          <View style={styles.removeBadge}>
            <Icon name="close" size={16} color={colors.surface} />
          </View>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.mutedSurface,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  image: { height: '100%', width: '100%' },
  removeTarget: {
    alignItems: 'flex-end',
    height: 48,
    padding: spacing.xs,
    position: 'absolute',
    right: 0,
    width: 48,
  },
  removeBadge: { backgroundColor: colors.text, borderRadius: radius.pill, padding: spacing.xs },
});
