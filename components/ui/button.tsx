import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { RADIUS, space, themed, type Tone } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useLayout } from './use-layout';

const TONES = {
  primary: 'onAccent',
  tinted: 'accent',
  plain: 'text',
  quiet: 'accent',
  danger: 'danger',
  disabled: 'muted',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  onPress: () => void;
  kind?: Exclude<keyof typeof TONES, 'disabled'>;
  icon?: IconShape;
  /** The label is then only spoken. */
  iconOnly?: boolean;
  large?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'plain',
  icon,
  iconOnly,
  large,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { cramped } = useLayout();
  const look = props.disabled ? 'disabled' : kind;
  return (
    <Touchable
      aria-label={iconOnly ? label : undefined}
      onPress={() => onPress()}
      style={[styles.button, styles[look], large && styles.large, style]}
      {...props}
    >
      {icon && (iconOnly || !cramped) && (
        <Icon shape={icon} tone={TONES[look]} size={large || iconOnly ? 22 : 18} />
      )}
      {!iconOnly && (
        <Text variant="strong" tone={TONES[look]} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themed((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { minHeight: 64 },
  primary: { backgroundColor: colours.accent },
  tinted: { backgroundColor: colours.accentTint, borderColor: colours.accent },
  plain: { backgroundColor: colours.raised, borderColor: colours.line },
  quiet: {},
  danger: { backgroundColor: colours.dangerTint, borderColor: colours.danger },
  disabled: { borderColor: colours.line },
}));
