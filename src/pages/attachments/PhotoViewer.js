import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { shareAttachment } from '../../actions/attachmentActions';
import { colors, spacing } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../../widgets/Icon';
import { IconButton } from '../../widgets/IconButton';
import { Text } from '../../widgets/Text';
import { useAttachmentUri } from './useAttachmentUri';
import { ZoomableImage } from './ZoomableImage';

const ViewerButton = props => <IconButton color={colors.surface} {...props} />;

const Photo = ({ photo }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { uri, error } = useAttachmentUri(photo);
  if (uri) return <ZoomableImage uri={uri} name={photo.name} />;

  return (
    <View style={styles.status}>
      {error ? (
        <>
          <Icon name="image-off-outline" size={40} color={colors.surface} />
          <Text color="surface" style={styles.statusText}>
            {format.error(error)}
          </Text>
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.surface} />
      )}
    </View>
  );
};

/** Shows `photos` full screen, starting at `initialIndex`. Open while it is mounted. */
export const PhotoViewer = ({ photos, initialIndex, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const [sharePhoto] = useAction(() => dispatch(shareAttachment(photo)));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={photo.name}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.viewer, { paddingBottom: insets.bottom, paddingTop: insets.top }]}>
        <View style={styles.bar}>
          <ViewerButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text variant="bodyStrong" color="surface" numberOfLines={1} style={styles.title}>
            {photo.name}
          </Text>
          <ViewerButton icon="share-variant" label={t('attachments.share')} onPress={sharePhoto} />
        </View>
        <Photo key={photo.id} photo={photo} />
        {photos.length > 1 && (
          <View style={styles.bar}>
            <ViewerButton
              icon="chevron-left"
              label={t('attachments.previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text color="surface" style={styles.title}>
              {t('attachments.position', { number: index + 1, total: photos.length })}
            </Text>
            <ViewerButton
              icon="chevron-right"
              label={t('attachments.next')}
              disabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.text, flex: 1 },
  bar: { alignItems: 'center', flexDirection: 'row', padding: spacing.xs },
  title: { flex: 1, textAlign: 'center' },
  status: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.md,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  statusText: { textAlign: 'center' },
});
