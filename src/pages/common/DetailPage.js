import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../widgets/Text';
import { Page } from './Page';
import { ResourceContent } from './ScrollContent';

// The window width in dp that each character needs for the text to fit the header's two lines.
const NAME_CHARACTER_WIDTH = 13;
const SUBTITLE_CHARACTER_WIDTH = 5;

/**
 * The page of one record, with `children(data)` as its cards. A `name` or `subtitle` too long for
 * the header heads the content instead, where it is never truncated.
 *
 * @param {string} props.kindTitle Such as "Plan". It is the header's title while `name` is not.
 * @param {object} [props.contentResource] What the content waits for, if not `resource`.
 */
export const DetailPage = ({
  kindTitle,
  name = '',
  subtitle = '',
  resource,
  contentResource = resource,
  children,
  ...pageProps
}) => {
  const { width, fontScale } = useWindowDimensions();
  const requiredWidth = Math.max(
    name.length * NAME_CHARACTER_WIDTH,
    subtitle.length * SUBTITLE_CHARACTER_WIDTH
  );
  const fitsHeader = requiredWidth * fontScale <= width;

  return (
    <Page
      title={(fitsHeader && name) || kindTitle}
      subtitle={fitsHeader && subtitle}
      resource={resource}
      {...pageProps}
    >
      <ResourceContent resource={contentResource}>
        {data => (
          <>
            {!fitsHeader && (
              <View style={styles.heading}>
                <Text role="heading" variant="title">
                  {name}
                </Text>
                <Text variant="caption" color="secondaryText">
                  {subtitle}
                </Text>
              </View>
            )}
            {children(data)}
          </>
        )}
      </ResourceContent>
    </Page>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
