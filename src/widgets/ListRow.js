import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a flush card or a sheet. `children` go under the subtitle. */
export const ListRow = ({
  title,
  subtitle,
  leading,
  trailing,
  titleColor = 'text',
  onPress,
  hasChevron = Boolean(onPress),
  hasDivider = false,
  style,
  children,
  ...props
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider, style]}
      {...props}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="bodyMedium" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: { borderColor: colors.border, borderTopWidth: 1 },
  text: { flex: 1, gap: 2 },
});
