import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import vessel from '@/assets/vessel.json';

import { useColours } from '../ui/theme';

/** The app's mark: a converter, turned down for its sample. */
export function VesselMark({ size }: { size: number }) {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G transform={vessel.tilt}>
          <Path d={vessel.bath} fill={colours.accent} />
          <Path
            d={vessel.shell}
            fill="none"
            stroke={colours.text}
            strokeWidth={vessel.stroke}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
