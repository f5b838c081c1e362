import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import Svg, { Circle, G, Line, Polygon, Polyline, Rect, Text } from 'react-native-svg';
import type { Budget } from '../../hooks/budgets';
import type { Schema } from '../../lib/apiContract';
import { getToday } from '../../lib/calendar';
import { RADII } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { TEXT_STYLES } from '../../theme/typography';
import { listMonthTicks } from '../timeline/monthScale';
import { formatAmountTick, listAmountTicks, listSpendPoints } from './spendChartData';

export const CHART_HEIGHT = 150;
export const PLAN_DASH_PATTERN = '4 4';

const MARGINS = { top: 10, right: 14, bottom: 24, left: 48 };
const MAX_MONTH_TICK_COUNT = 4;
const MIN_AXIS_AMOUNT_EUR = 100;
const CALLOUT = { height: 24, offset: 10, characterWidth: 8, padding: 14 };
const FONT = { fontFamily: TEXT_STYLES.caption.fontFamily, fontSize: TEXT_STYLES.caption.fontSize };
/** From the middle of a line of text to its baseline. */
const BASELINE_OFFSET = 4;

type CalloutProps = {
  text: string;
  x: number;
  y: number;
  chartWidth: number;
};

/** Above its point, or under it where the chart ends. */
function Callout({ text, x, y, chartWidth }: CalloutProps) {
  const palette = usePalette();
  const { height, offset } = CALLOUT;
  const width = text.length * CALLOUT.characterWidth + CALLOUT.padding;
  const left = Math.min(Math.max(x - width / 2, MARGINS.left), chartWidth - width);
  const top = y > height + offset ? y - height - offset : y + offset;
  return (
    <G transform={`translate(${left} ${top})`}>
      <Rect width={width} height={height} rx={RADII.cell} fill={palette.surfaceSelected} />
      <Text
        {...FONT}
        x={width / 2}
        y={height / 2 + BASELINE_OFFSET}
        textAnchor="middle"
        fill={palette.text}
      >
        {text}
      </Text>
    </G>
  );
}

type Props = {
  project: Schema<'Project'>;
  budget: Budget;
  width: number;
};

export function SpendChart({ project, budget, width }: Props) {
  const palette = usePalette();
  const { points, todayPoint } = listSpendPoints(project, budget, getToday());
  const plannedEur = Fraction.from(budget.planned.totalEur).toNumber();
  const amounts = points.map(({ amountEur }) => amountEur);
  const maxAmountEur = Math.max(plannedEur, ...amounts, MIN_AXIS_AMOUNT_EUR);
  const bottom = CHART_HEIGHT - MARGINS.bottom;
  const getX = (position: number) =>
    MARGINS.left + position * (width - MARGINS.left - MARGINS.right);
  const getY = (amountEur: number) =>
    bottom - (Math.max(amountEur, 0) / maxAmountEur) * (bottom - MARGINS.top);
  const curve = points.map((point) => `${getX(point.position)},${getY(point.amountEur)}`).join(' ');
  const today = { x: getX(todayPoint.position), y: getY(todayPoint.amountEur) };
  const months = { startMonth: 1, endMonth: project.durationMonths };
  const labelProps = { ...FONT, fill: palette.textMuted };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {listAmountTicks(maxAmountEur).map((amountEur) => (
        <G key={amountEur} transform={`translate(0 ${getY(amountEur)})`}>
          <Line x1={getX(0)} x2={getX(1)} stroke={palette.divider} />
          <Text {...labelProps} x={MARGINS.left - 6} y={BASELINE_OFFSET} textAnchor="end">
            {formatAmountTick(amountEur)}
          </Text>
        </G>
      ))}
      {listMonthTicks(months, MAX_MONTH_TICK_COUNT).map((month) => (
        <Text
          key={month}
          {...labelProps}
          x={getX(month / project.durationMonths)}
          y={CHART_HEIGHT - BASELINE_OFFSET}
          textAnchor="middle"
        >
          {`M${month}`}
        </Text>
      ))}
      <Polygon points={`${curve} ${today.x},${bottom}`} fill={palette.progressFill} opacity={0.2} />
      {plannedEur > 0 && (
        <Line
          x1={getX(0)}
          y1={bottom}
          x2={getX(1)}
          y2={getY(plannedEur)}
          stroke={palette.textMuted}
          strokeWidth={1.5}
          strokeDasharray={PLAN_DASH_PATTERN}
        />
      )}
      <Polyline
        points={curve}
        fill="none"
        stroke={palette.progressFill}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle
        cx={today.x}
        cy={today.y}
        r={5}
        fill={palette.progressFill}
        stroke={palette.surface}
        strokeWidth={2}
      />
      <Callout {...today} text={formatEuros(budget.actual.totalEur, 0)} chartWidth={width} />
    </Svg>
  );
}
