import { dayText, moscowDay, roundedAmountText, shortAmountText } from '@kvartal/shared';
import { useState } from 'react';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { typeface, useAppTheme } from '@/constants';
import { useListingWords } from '../useListingWords';
import {
  areaPath,
  labelCentre,
  pointPath,
  stepPath,
  type ChartGeometry,
  type Stretch,
} from './chart-geometry';
import { useLineLooks } from './ChartLegend';

/** SVG text cannot be measured before it is drawn, so widths are judged by the letter. */
export const LETTER_WIDTH = 6.2;
/** With more steps than this, full-size points would hide the line. */
const MAX_LARGE_POINTS = 12;

interface Props {
  geometry: ChartGeometry;
  width: number;
  height: number;
  selected: Stretch;
}

export function ChartDrawing({ geometry, width, height, selected }: Props) {
  const { colors } = useAppTheme();
  const looks = useLineLooks(geometry);
  const { plot, lowest, sites, unchecked, market } = geometry;
  const radius = lowest.length > MAX_LARGE_POINTS ? 2 : 4;
  return (
    <Svg width={width} height={height}>
      {lowest.map(({ from, to, y }, index) =>
        y !== null ? null : (
          <Rect
            key={index}
            x={from}
            y={plot.top}
            width={to - from}
            height={plot.bottom - plot.top}
            fill={colors.skeleton}
            testID="chart-gap"
          />
        ),
      )}
      <Axes geometry={geometry} />
      <Path d={areaPath(lowest, plot.bottom)} fill={colors.accent} fillOpacity={0.1} />
      <Line
        x1={selected.from}
        x2={selected.from}
        y1={plot.top}
        y2={plot.bottom}
        stroke={colors.inputBorder}
      />
      <Path d={stepPath(lowest)} {...looks.lowest} strokeLinejoin="round" />
      {sites.map(({ name, stretches }, index) => (
        <Path key={name} d={stepPath(stretches)} {...looks.site(index)} testID="chart-site" />
      ))}
      {unchecked.map(({ from, to }) => {
        const band = { x: from, y: plot.top, width: to - from, height: plot.bottom - plot.top };
        return (
          <G key={from} testID="chart-unchecked">
            <Rect {...band} fill={colors.card} />
            <Rect {...band} fill={looks.unchecked.stroke} />
          </G>
        );
      })}
      {market.length > 0 && <Path d={stepPath(market)} {...looks.market} testID="chart-market" />}
      {lowest.map((stretch, index) => {
        const { from, y, step } = stretch;
        if (y === null) return null;
        const reach = stretch === selected ? 5.5 : radius;
        return (
          <Path
            key={index}
            d={pointPath(from, y, reach, step.reported)}
            {...looks.point}
            fill={stretch === selected ? colors.accent : colors.card}
            testID="chart-point"
          />
        );
      })}
      <Extremes geometry={geometry} />
    </Svg>
  );
}

function Axes({ geometry }: Pick<Props, 'geometry'>) {
  const [now] = useState(Date.now);
  const { colors } = useAppTheme();
  const { t, language } = useListingWords();
  const { plot, priceTicks, timeTicks } = geometry;
  const font = { fontFamily: typeface.regular, fontSize: 12, fill: colors.secondary };
  const dates = timeTicks.map(({ at }) =>
    moscowDay(at) === moscowDay(now) ? t('history.today') : dayText(at, language),
  );
  return (
    <>
      {priceTicks.map(({ price, y }) => (
        <G key={price}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={colors.divider}
            opacity={0.6}
          />
          <SvgText {...font} x={plot.left - 10} y={y + 4} textAnchor="end">
            {roundedAmountText(price, language)}
          </SvgText>
        </G>
      ))}
      {timeTicks.map(({ x }, index) =>
        dates[index] === dates[index - 1] ? null : (
          <SvgText
            key={index}
            {...font}
            x={x}
            y={plot.bottom + 18}
            textAnchor={index === 0 ? 'start' : index === dates.length - 1 ? 'end' : 'middle'}
          >
            {dates[index]}
          </SvgText>
        ),
      )}
    </>
  );
}

function Extremes({ geometry: { low, high, plot } }: Pick<Props, 'geometry'>) {
  const { colors } = useAppTheme();
  const { t, language } = useListingWords();
  if (!low || !high || low.step.price === high.step.price) return null;
  const extremes = [
    { name: 'high', stretch: high, offset: -11 },
    { name: 'low', stretch: low, offset: 20 },
  ] as const;
  return extremes.map(({ name, stretch, offset }) => {
    const price = shortAmountText(stretch.step.price ?? 0, language);
    const label = t(`history.${name}`, { price });
    const width = label.length * LETTER_WIDTH + 4;
    const x = labelCentre(stretch, width, plot);
    const y = (stretch.y ?? 0) + offset;
    return (
      <G key={name}>
        <Rect x={x - width / 2} y={y - 12} width={width} height={16} rx={4} fill={colors.card} />
        <SvgText
          x={x}
          y={y}
          textAnchor="middle"
          fontFamily={typeface.semibold}
          fontSize={12}
          fill={colors.heading}
        >
          {label}
        </SvgText>
      </G>
    );
  });
}
