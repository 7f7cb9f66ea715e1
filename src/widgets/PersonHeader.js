import { StyleSheet, View } from 'react-native';

import { spacing } from '../globalStyles';
import { Avatar } from './Avatar';
import { Text } from './Text';

/** A person's avatar and name at the top of a flush card. */
export const PersonHeader = ({ name, subtitle }) => (
  <View style={styles.header}>
    <Avatar name={name} size={56} />
    <View style={styles.text}>
      <Text variant="heading">{name}</Text>
      <Text variant="caption" color="secondaryText">
        {subtitle}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
});
