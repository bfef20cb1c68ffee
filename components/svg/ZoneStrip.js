import clamp from 'lodash/clamp.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg'

import { colors } from '../../utils/theme.js'

/** The light that each gets, as a multiple of Earth's. */
const NEIGHBOURS = { venus: 1.91, earth: 1, mars: 0.43 }
/** On a narrow phone, Venus's name would touch Earth's. */
const LABEL_SHIFTS = { venus: -4, earth: 2, mars: 0 }

/** The strip runs from the star outwards, on a log scale of light. */
const BRIGHTEST = 6
const DIMMEST = 0.1

const NARROWEST_WIDTH = 256
const HEIGHT = 64
const AXIS_Y = 32
const BAND_HEIGHT = 16
const MARKER_RADIUS = 6
const EDGE = MARKER_RADIUS + 2
/** A centred label needs this much room on each side. */
const LABEL_REACH = 36

function Label({ x, y, anchor = 'middle', color = colors.caption, children }) {
  return (
    <Text x={x} y={y} textAnchor={anchor} fill={color} fontSize={12} fontFamily='System'>
      {children}
    </Text>
  )
}

function Band({ from, to, opacity }) {
  const top = AXIS_Y - BAND_HEIGHT / 2
  return (
    <Rect
      x={from}
      y={top}
      width={to - from}
      height={BAND_HEIGHT}
      rx={3}
      fill={colors.good}
      opacity={opacity}
    />
  )
}

/** A dot on the strip, or an arrow at its end for a planet that lies off it. */
function PlanetMarker({ x, overshoot }) {
  const outline = {
    fill: colors.white,
    stroke: colors.sheet,
    strokeWidth: 2,
    testID: 'zone-marker',
  }
  if (overshoot === 0) return <Circle cx={x} cy={AXIS_Y} r={MARKER_RADIUS + 1} {...outline} />
  const reach = overshoot * EDGE
  return <Path d={`M${x + reach} ${AXIS_Y} l${-2 * reach} ${-EDGE} v${2 * EDGE} z`} {...outline} />
}

/** A planet in its star's habitable zone, beside Venus, Earth and Mars. */
export function ZoneStrip({ starlight, limits, label }) {
  const { t } = useTranslation('habitability')
  const [width, setWidth] = useState(NARROWEST_WIDTH)
  const shareOf = (light) => Math.log(BRIGHTEST / light) / Math.log(BRIGHTEST / DIMMEST)
  const xOf = (light) => EDGE + clamp(shareOf(light), 0, 1) * (width - 2 * EDGE)
  const span = ({ inner, outer }) => ({ from: xOf(inner), to: xOf(outer) })
  const planetX = xOf(starlight)
  const overshoot = starlight > BRIGHTEST ? -1 : starlight < DIMMEST ? 1 : 0
  const footY = HEIGHT - 4

  return (
    <View
      accessible
      role='img'
      aria-label={label}
      testID='zone-strip'
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width='100%' height={HEIGHT} aria-hidden>
        <Line x1={0} y1={AXIS_Y} x2={width} y2={AXIS_Y} stroke={colors.raised} strokeWidth={2} />
        <Band {...span(limits.optimistic)} opacity={0.3} />
        <Band {...span(limits.conservative)} opacity={0.55} />
        {Object.entries(NEIGHBOURS).map(([name, light]) => (
          <G key={name}>
            <Line
              x1={xOf(light)}
              y1={AXIS_Y}
              x2={xOf(light)}
              y2={footY - 13}
              stroke={colors.caption}
            />
            <Label x={xOf(light) + LABEL_SHIFTS[name]} y={footY}>
              {t(`zone.${name}`)}
            </Label>
          </G>
        ))}
        <Label x={0} y={footY} anchor='start'>
          {t('zone.hotter')}
        </Label>
        <Label x={width} y={footY} anchor='end'>
          {t('zone.colder')}
        </Label>
        <PlanetMarker x={planetX} overshoot={overshoot} />
        <Label x={clamp(planetX, LABEL_REACH, width - LABEL_REACH)} y={14} color={colors.white}>
          {t('zone.planet')}
        </Label>
      </Svg>
    </View>
  )
}
