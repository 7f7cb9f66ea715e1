import { StyleSheet, View } from 'react-native';

import { spacing } from '../globalStyles';
import { Text } from './Text';

/** A tab's header has no `leading` button, and a larger title. */
export const Header = ({ title, subtitle, leading, children }) => (
  <View style={[styles.header, !leading && styles.tabHeader]}>
    <View style={styles.row}>
      {leading}
      <Text
        role="heading"
        variant={leading ? 'title' : 'headline'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
    {Boolean(subtitle) && (
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={2}
        style={[styles.subtitle, leading && styles.indentedSubtitle]}
      >
        {subtitle}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  tabHeader: { paddingLeft: spacing.gutter },
  row: { alignItems: 'center', flexDirection: 'row', minHeight: 56 },
  title: { flex: 1, marginVertical: 6 },
  subtitle: { marginBottom: spacing.sm, marginTop: -6, paddingRight: spacing.md },
  indentedSubtitle: { paddingLeft: 48 },
});
