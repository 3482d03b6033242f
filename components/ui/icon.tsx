import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColours, type Tone } from './theme';

export type IconShape = LucideIcon;

interface Props {
  shape: IconShape;
  tone?: Tone;
  size?: number;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({ shape: Shape, tone = 'muted', size = 20 }: Props) {
  return (
    <View aria-hidden>
      <Shape color={useColours()[tone]} size={size} />
    </View>
  );
}
