import {
  Circle,
  DashPathEffect,
  Line as Rule,
  Path,
  Rect,
  useFont,
  vec,
} from '@shopify/react-native-skia';
import clamp from 'lodash/clamp';
import { useRef } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { CartesianChart, Line } from 'victory-native';

import { FONT_FILES, useColours } from '../theme';

export interface ChartPoint {
  label: number;
  /** Null where there is none. */
  value: number | null;
  /** The line that the values are read against. */
  guide: number | null;
  flagged: boolean;
  resetAfter: boolean;
}

interface Span {
  min: number;
  max: number;
}

export interface ChartProps {
  points: ChartPoint[];
  axis: Span;
  band: Span;
  writeValue: (value: number) => string;
  /** A position in `points`. */
  selected: number;
  onSelect: (position: number) => void;
}

const X_LABELS = 5;

/** Points the way that an outlier lies. */
const triangle = (x: number, y: number, up: boolean) =>
  up ? `M${x} ${y - 7}l7 12h-14z` : `M${x} ${y + 7}l7 -12h-14z`;

export function Chart({
  points,
  axis: { min, max },
  band,
  writeValue,
  selected,
  onSelect,
}: ChartProps) {
  const colours = useColours();

  const font = useFont(FONT_FILES['Inter-Regular'], 12);
  const frame = useRef<View>(null);
  const positionAt = useRef<(x: number) => number>(() => 0);

  const margin = (max - min) / 20;
  const last = points.length - 1;
  const data = points.map(({ value, guide }, position) => ({
    position,
    value: value && clamp(value, min, max),
    guide: guide && clamp(guide, min, max),
  }));
  const named = data[selected].value;
  const labelled = [...points.keys()].filter(
    (position) => position % Math.ceil(points.length / X_LABELS) === 0,
  );
  const axis = { font, labelColor: colours.muted, lineColor: colours.line };

  function selectNearest({ nativeEvent: { pageX } }: GestureResponderEvent) {
    frame.current?.measureInWindow((left) =>
      onSelect(clamp(Math.round(positionAt.current(pageX - left)), 0, last)),
    );
  }

  // Without its font it would be laid out and drawn twice.
  if (!font) return null;
  return (
    <View ref={frame} collapsable={false} style={StyleSheet.absoluteFill}>
      <CartesianChart
        data={data}
        xKey="position"
        yKeys={['value', 'guide']}
        domain={{ x: [-1, last + 1], y: [min - margin, max + margin] }}
        padding={{ right: 4, bottom: 2 }}
        domainPadding={{ left: 6, right: 6 }}
        onScaleChange={(xScale) => (positionAt.current = xScale.invert)}
        xAxis={{
          ...axis,
          lineWidth: 0,
          tickValues: labelled,
          tickCount: labelled.length,
          formatXLabel: (position) => String(points[position]?.label ?? ''),
        }}
        yAxis={[
          {
            ...axis,
            lineWidth: 1,
            labelOffset: 6,
            tickValues: [0, 1, 2, 3, 4].map((quarter) => min + (quarter * (max - min)) / 4),
            formatYLabel: (value) => writeValue(value ?? 0),
          },
        ]}
      >
        {({ points: drawn, chartBounds: { left, right, top, bottom }, xScale, yScale }) => (
          <>
            <Rect
              x={left}
              y={yScale(band.max)}
              width={right - left}
              height={yScale(band.min) - yScale(band.max)}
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
            <Line points={drawn.value} connectMissingData color={colours.edge} strokeWidth={1} />
            <Line
              points={drawn.guide}
              connectMissingData
              color={colours.accent}
              strokeWidth={2.5}
            />
            {data.map(({ value }, i) =>
              value === null ? null : points[i].flagged ? (
                <Path
                  key={i}
                  path={triangle(xScale(i), yScale(value), value >= 0)}
                  color={colours.warning}
                />
              ) : (
                <Circle key={i} cx={xScale(i)} cy={yScale(value)} r={3} color={colours.text} />
              ),
            )}
            {named !== null && (
              <Circle
                cx={xScale(selected)}
                cy={yScale(named)}
                r={8}
                style="stroke"
                strokeWidth={2}
                color={colours.text}
              />
            )}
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
