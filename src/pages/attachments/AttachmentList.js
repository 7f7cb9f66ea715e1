import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { isImage } from '../../utilities/attachments';
import { FileRow } from './FileRow';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

/**
 * Photos as thumbnails that open full screen, then other files as rows.
 *
 * @param {{id, name, mime, sizeBytes, uri?}[]} props.attachments Draft, queued or stored ones.
 * @param {(attachment: object) => void} [props.onRemove] Gives each one a Remove button.
 */
export const AttachmentList = ({ attachments, onRemove, thumbnailSize = 96 }) => {
  const [openIndex, setOpenIndex] = useState(null);
  const photos = attachments.filter(isImage);
  const files = attachments.filter(attachment => !isImage(attachment));
  if (attachments.length === 0) return null;

  return (
    <View style={styles.list}>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              size={thumbnailSize}
              onPress={() => setOpenIndex(index)}
              onRemove={onRemove}
            />
          ))}
        </View>
      )}
      {files.map(file => (
        <FileRow key={file.id} file={file} onRemove={onRemove} />
      ))}
      {photos[openIndex] && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
