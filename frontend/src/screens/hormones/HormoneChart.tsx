import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { Touchable } from '../../components/Touchable';
import type { HormoneResult, Unit } from '../../shared/hooks/hormones';
import { createStyles, useTheme } from '../../shared/theme';
import { getTouchRange, layOutChart } from './chartLayout';
import { formatResult, formatResultOrigin, getDisplayValue } from './format';

const PLOT_HEIGHT = 116;
/** The width that the value labels and two date labels need at the default text size. */
const MIN_CHART_WIDTH = 150;
const POINT_RADIUS = 6;
const DENSE_POINT_RADIUS = 2;
/** Above this many points, full-size circles and labels would overlap. */
const MAX_SPARSE_POINT_COUNT = 16;
const AREA_OPACITY = 0.2;

interface HormoneChartProps {
  /** At least one result, latest first. */
  results: HormoneResult[];
  selectedId: string;
  unit: Unit;
  onSelect: (resultId: string) => void;
}

export function HormoneChart({ results, selectedId, unit, onSelect }: HormoneChartProps) {
  const { borderWidths, colors, maxFontScale, spacing, typography } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  // SVG text ignores the phone's text size.
  const labelScale = Math.min(fontScale, maxFontScale, Math.max(width / MIN_CHART_WIDTH, 1));
  const labelMargin = spacing.xxl * labelScale;
  const top = (spacing.xl + spacing.xs) * labelScale;
  const area = {
    left: labelMargin + spacing.lg,
    right: width - labelMargin,
    top,
    bottom: top + PLOT_HEIGHT,
  };
  const height = area.bottom + labelMargin;
  const baselineOffset = spacing.xs * labelScale;
  const samples = [...results]
    .reverse()
    .map((result) => ({ ...getDisplayValue(result, unit), result, date: result.takenOn }));
  const { points, dateTicks, valueTicks } = layOutChart(
    samples,
    area,
    unit === 'count',
    labelScale,
  );
  const isDense = points.length > MAX_SPARSE_POINT_COUNT;
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const areaPath = `${linePath}V${area.bottom}H${points[0]?.x}Z`;
  const fontSize = typography.caption.fontSize * labelScale;
  const axisFont = { fontFamily: typography.caption.fontFamily, fontSize, fill: colors.textMuted };

  function renderPoint({ result, text, x, y }: (typeof points)[number]) {
    const isSelected = result.id === selectedId;
    // A bound such as "<0.07" is labelled, because its point alone would read as an exact value.
    const hasLabel = isSelected || (result.comparator !== null && !isDense);
    return (
      <G key={result.id}>
        {isSelected && (
          <Circle cx={x} cy={y} r={POINT_RADIUS * 2} fill={colors.primary} opacity={AREA_OPACITY} />
        )}
        <Circle
          cx={x}
          cy={y}
          r={isDense && !isSelected ? DENSE_POINT_RADIUS : POINT_RADIUS}
          fill={result.verifiedBy ? colors.primary : colors.surface}
          stroke={colors.primary}
          strokeWidth={isDense ? borderWidths.thin : borderWidths.thick}
        />
        {hasLabel && (
          <Text
            x={x}
            y={y - spacing.lg}
            textAnchor="middle"
            fontFamily={typography.captionStrong.fontFamily}
            fontSize={fontSize}
            fill={colors.text}
          >
            {text}
          </Text>
        )}
      </G>
    );
  }

  return (
    <View
      testID="hormone-chart"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <>
          <View aria-hidden style={styles.drawing}>
            <Svg width={width} height={height}>
              <Defs>
                <LinearGradient id="hormone-area" x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={colors.primary} stopOpacity={AREA_OPACITY} />
                  <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              {valueTicks.map(({ y, label }) => (
                <G key={label}>
                  <Line x1={labelMargin} x2={width} y1={y} y2={y} stroke={colors.border} />
                  <Text {...axisFont} x={0} y={y + baselineOffset}>
                    {label}
                  </Text>
                </G>
              ))}
              {dateTicks.map(({ x, label }) => (
                <Text {...axisFont} key={x} x={x} y={height - baselineOffset} textAnchor="middle">
                  {label}
                </Text>
              ))}
              <Path d={areaPath} fill="url(#hormone-area)" />
              <Path
                d={linePath}
                fill="none"
                stroke={colors.primary}
                strokeWidth={isDense ? borderWidths.thin : borderWidths.thick}
                strokeLinejoin="round"
              />
              {points.map(renderPoint)}
            </Svg>
          </View>
          {points.map(({ result }, index) => (
            <Touchable
              key={result.id}
              role="radio"
              aria-checked={result.id === selectedId}
              aria-label={`${formatResult(result, unit)}, ${formatResultOrigin(result)}`}
              onPress={() => onSelect(result.id)}
              style={[styles.touchRange, getTouchRange(points, index, width)]}
            />
          ))}
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  drawing: { position: 'absolute' },
  touchRange: { position: 'absolute', top: 0, bottom: 0 },
}));
