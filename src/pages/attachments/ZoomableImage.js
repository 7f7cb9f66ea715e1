import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, ScrollView, StyleSheet } from 'react-native';

const ZOOM_SCALE = 2.5;

/** Fills its parent. A tap zooms in around the centre, and another zooms out. */
export const ZoomableImage = ({ uri, name }) => {
  const { t } = useTranslation();
  const verticalRef = useRef(null);
  const horizontalRef = useRef(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_SCALE : 1;

  return (
    <ScrollView
      ref={verticalRef}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      onContentSizeChange={(_width, height) =>
        verticalRef.current.scrollTo({ y: (height - frame.height) / 2, animated: false })
      }
    >
      <ScrollView
        ref={horizontalRef}
        horizontal
        onContentSizeChange={width =>
          horizontalRef.current.scrollTo({ x: (width - frame.width) / 2, animated: false })
        }
      >
        <Pressable
          role="button"
          aria-label={t(isZoomed ? 'attachments.zoomOut' : 'attachments.zoomIn', { name })}
          onPress={() => setIsZoomed(!isZoomed)}
        >
          <Image
            aria-hidden
            source={{ uri }}
            resizeMode="contain"
            style={{ height: frame.height * scale, width: frame.width * scale }}
          />
        </Pressable>
      </ScrollView>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
