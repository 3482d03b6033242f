import {
  Circle,
  DashPathEffect,
  Line as Rule,
  Path,
  Rect,
  useFont,
  vec,
} from '@shopify/react-native-skia';
import { useRef } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { CartesianChart, Line } from 'victory-native';

import { HIT_TOLERANCE } from '@/store/learning/accuracy';
import { clamp } from '@/store/model/precision';

import { axisReach } from './axis-reach';
import type { ChartProps } from './chart-props';
import { useWords } from '../i18n/use-words';
import { FONT_FILES, useColours } from '../ui/theme';

const X_LABELS = 5;

/** Points the way that an outlier lies. */
const triangle = (x: number, y: number, up: boolean) =>
  up ? `M${x} ${y - 7}l7 12h-14z` : `M${x} ${y + 7}l7 -12h-14z`;

export default function Chart({ quantity, points, selected, onSelect }: ChartProps) {
  const colours = useColours();
  const { f } = useWords();
  const font = useFont(FONT_FILES['Inter-Regular'], 12);
  const frame = useRef<View>(null);
  const positionAt = useRef<(x: number) => number>(() => 0);

  const reach = axisReach(points, quantity);
  const tolerance = HIT_TOLERANCE[quantity];
  const last = points.length - 1;
  const data = points.map(({ error, bias }, position) => ({
    position,
    error: clamp(error[quantity], -reach, reach),
    bias: bias[quantity],
  }));
  const labelled = [...points.keys()].filter(
    (position) => position % Math.ceil(points.length / X_LABELS) === 0,
  );
  const axis = { font, labelColor: colours.muted, lineColor: colours.line };

  function selectNearest({ nativeEvent: { pageX } }: GestureResponderEvent) {
    frame.current?.measureInWindow((left) =>
      onSelect(clamp(Math.round(positionAt.current(pageX - left)), 0, last)),
    );
  }

  return (
    <View ref={frame} collapsable={false} style={StyleSheet.absoluteFill}>
      <CartesianChart
        data={data}
        xKey="position"
        yKeys={['error', 'bias']}
        domain={{ x: [-1, last + 1], y: [-1.1 * reach, 1.1 * reach] }}
        padding={{ right: 4, bottom: 2 }}
        domainPadding={{ left: 6, right: 6 }}
        onScaleChange={(xScale) => (positionAt.current = xScale.invert)}
        xAxis={{
          ...axis,
          lineWidth: 0,
          tickValues: labelled,
          tickCount: labelled.length,
          formatXLabel: (position) => String(points[position]?.heat.number ?? ''),
        }}
        yAxis={[
          {
            ...axis,
            lineWidth: 1,
            labelOffset: 6,
            tickValues: [-reach, -reach / 2, 0, reach / 2, reach],
            formatYLabel: (value) => f.signed(quantity, value),
          },
        ]}
      >
        {({ points: drawn, chartBounds: { left, right, top, bottom }, xScale, yScale }) => (
          <>
            <Rect
              x={left}
              y={yScale(tolerance)}
              width={right - left}
              height={yScale(-tolerance) - yScale(tolerance)}
              color={colours.band}
            />
            {points.map(
              ({ resetAfter }, i) =>
                resetAfter && (
                  <Rule
                    key={i}
                    p1={vec(xScale(i + 0.5), top)}
                    p2={vec(xScale(i + 0.5), bottom)}
                    color={colours.text}
                    strokeWidth={2}
                  >
                    <DashPathEffect intervals={[4, 4]} />
                  </Rule>
                ),
            )}
            <Line points={drawn.error} color={colours.edge} strokeWidth={1} />
            <Line points={drawn.bias} color={colours.accent} strokeWidth={2.5} />
            {data.map(({ error }, i) =>
              points[i].outlier ? (
                <Path
                  key={i}
                  path={triangle(xScale(i), yScale(error), error >= 0)}
                  color={colours.warning}
                />
              ) : (
                <Circle key={i} cx={xScale(i)} cy={yScale(error)} r={3} color={colours.text} />
              ),
            )}
            <Circle
              cx={xScale(selected)}
              cy={yScale(data[selected].error)}
              r={8}
              style="stroke"
              strokeWidth={2}
              color={colours.text}
            />
          </>
        )}
      </CartesianChart>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={selectNearest}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
