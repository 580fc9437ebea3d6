import type { WeightRecord } from '@crosspaws/domain/health/health-record';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useTheme } from '../../hooks/core/use-theme';
import { getPlotPoints, type PlotFrame } from '../../lib/health/weight-plot';

const STROKE_WIDTH = 2.5;
const DOT_RADIUS = 4;

interface WeightLineProps {
  weights: WeightRecord[];
  frame: PlotFrame;
  hasDots?: boolean;
}

export function WeightLine({ weights, frame, hasDots }: WeightLineProps) {
  const { colors } = useTheme();
  const points = getPlotPoints(weights, frame);
  const strokeProps = { stroke: colors.accent, strokeWidth: STROKE_WIDTH };

  return (
    <Svg width={frame.width} height={frame.height}>
      <Polyline
        {...strokeProps}
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hasDots &&
        points.map(({ x, y }, index) => (
          <Circle
            key={weights[index].id}
            {...strokeProps}
            cx={x}
            cy={y}
            r={DOT_RADIUS}
            fill={colors.card}
          />
        ))}
    </Svg>
  );
}
