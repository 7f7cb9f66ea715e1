import { StyleSheet, View } from 'react-native';

import { radius, tones } from '../globalStyles';
import { Icon } from './Icon';
import { Text } from './Text';

// A later word in lower case is a particle, such as "de".
const getInitials = name =>
  name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0])
    .filter((letter, index) => index === 0 || letter === letter.toUpperCase())
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** A tinted circle with `icon`, or else with the initials of `name`. */
export const Avatar = ({ icon, name, tone = 'info', size = 40 }) => {
  const { color, backgroundColor } = tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={1}
          style={{ color, fontSize: size * 0.35, lineHeight: size / 2 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center' },
});
