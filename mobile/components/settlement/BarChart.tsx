import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/constants/colors';

const CHART_HEIGHT = 120;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.7;

type BarChartProps = {
  label: string;
  values: number[];
  selectedIndex: number;
  /** What a screen reader says for the selected bar. */
  selectedText: string;
  onSelect: (index: number) => void;
};

export function BarChart({ label, values, selectedIndex, selectedText, onSelect }: BarChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const columnWidth = width / values.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const maxValue = Math.max(1, ...values);

  function selectIndex(index: number): void {
    if (index >= 0 && index < values.length) onSelect(index);
  }

  return (
    <Pressable
      role="slider"
      aria-label={label}
      aria-valuetext={selectedText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPressIn={({ nativeEvent }) => selectIndex(Math.floor(nativeEvent.locationX / columnWidth))}
    >
      {/* locationX is relative to the touched view, which must be the whole chart. */}
      <View style={{ pointerEvents: 'none' }}>
        <Svg width={width} height={CHART_HEIGHT}>
          {values.map((value, index) => {
            const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * CHART_HEIGHT);
            return (
              <Rect
                key={index}
                x={(index + 0.5) * columnWidth - barWidth / 2}
                y={CHART_HEIGHT - height}
                width={barWidth}
                height={height}
                rx={barWidth / 5}
                fill={colors.primary}
                fillOpacity={index === selectedIndex ? 1 : 0.35}
              />
            );
          })}
        </Svg>
      </View>
    </Pressable>
  );
}
