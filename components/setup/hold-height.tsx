import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/store/state/hooks';

/** Keeps its height while an Apply can be undone, so that nothing slides under the finger. */
export function HoldHeight({ children, vacant }: { children: ReactNode; vacant?: ReactNode }) {
  const held = useApp((state) => state.undo !== null);
  const [height, setHeight] = useState(0);
  return (
    <View
      style={held && { minHeight: height }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children || (held && height > 0 && vacant)}
    </View>
  );
}
