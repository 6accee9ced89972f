import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style' | 'aria-label'> & {
  /** The name that a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
};

export function Touchable({
  label,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
