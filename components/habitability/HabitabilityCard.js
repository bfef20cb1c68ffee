import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { explainScore } from '../../habitability/explain/card.js'
import { IS_FALLBACK } from '../../habitability/score.js'
import { HABITABLE_FACTOR } from '../../habitability/scorer.js'
import { Panel } from '../Panel.js'
import { Caption } from '../Typography.js'
import { EstimateNote } from './EstimateNote.js'
import { FactorBar } from './FactorBar.js'
import { InsightList } from './InsightList.js'
import { ScoreSummary } from './ScoreSummary.js'
import { ZoneChart } from './ZoneChart.js'

const Rule = () => <View className='my-1 h-[1px] bg-white/10' />

/** A planet's score and the reasons for it. `score` is the record that scoreInputs gives. */
export function HabitabilityCard({ details }) {
  const { score } = details
  const { t } = useTranslation('habitability')
  const { insights, bars, zone, isHeldBack, estimates } = useMemo(
    () => explainScore(details, t),
    [details, t]
  )

  return (
    <Panel title={t('title')} testID='habitability-card'>
      <ScoreSummary
        total={score.total}
        verdict={score.verdict}
        isEstimated={estimates.length > 0}
      />
      {isHeldBack && <Caption>{t('total.heldBack', { needed: 100 * HABITABLE_FACTOR })}</Caption>}
      <InsightList insights={insights} />
      <Rule />
      {bars.map((bar) => (
        <FactorBar key={bar.factor} {...bar} />
      ))}
      {zone && (
        <>
          <Rule />
          <ZoneChart {...zone} />
        </>
      )}
      {score.total !== null && (
        <>
          <Rule />
          {estimates.length > 0 && <EstimateNote estimates={estimates} />}
          <Caption>{t(IS_FALLBACK ? 'footnote.fallback' : 'footnote.network')}</Caption>
        </>
      )}
    </Panel>
  )
}
