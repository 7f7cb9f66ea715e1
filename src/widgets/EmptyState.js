import { StyleSheet, View } from 'react-native';

import { spacing } from '../globalStyles';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

/** Fills a page that has nothing to list. Pass `actionLabel` only if the role has an action. */
export const EmptyState = ({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon = 'plus',
  onAction,
}) => (
  <View style={styles.container}>
    <Illustration name={illustration} />
    <Text role="heading" variant="title" style={[styles.text, styles.title]}>
      {title}
    </Text>
    <Text color="secondaryText" style={styles.text}>
      {message}
    </Text>
    {Boolean(actionLabel) && (
      <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  title: { marginTop: spacing.lg },
  action: { marginTop: spacing.md, maxWidth: '100%', minWidth: 200 },
});
