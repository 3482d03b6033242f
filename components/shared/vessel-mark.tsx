import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import vessel from '@/assets/vessel.json';

import { useColours } from '../ui/theme';

/** The app's mark: a converter, turned down and pouring. */
export function VesselMark({ size }: { size: number }) {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={vessel.stream} fill={colours.accent} />
        <Path d={vessel.shell} transform={vessel.tilt} fill={colours.text} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
