import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { explainScore } from '../../habitability/explain/card.js'
import { Panel } from '../Panel.js'
import { Caption } from '../Typography.js'
import { FactorBars } from './FactorBars.js'
import { InsightList } from './InsightList.js'
import { Rule } from './Rule.js'
import { ScoreParts } from './ScoreParts.js'
import { ScoreSummary } from './ScoreSummary.js'
import { SystemChart } from './SystemChart.js'

/**
 * A planet's score and the reasons for it. Where there is no score to speak of, what the planet is
 * comes first. The bars, which are below the fold, wait for `isWhole`.
 */
export const HabitabilityCard = memo(function HabitabilityCard({ details, isWhole }) {
  const { t } = useTranslation('habitability')
  const { score } = details
  const { breakdown, bars, fallback, heldBack, estimates } = useMemo(
    () => explainScore(details, t),
    [details, t]
  )
  const leadsWithInsights = score.total === 0

  return (
    <Panel testID='habitability-card'>
      {leadsWithInsights && (
        <>
          <InsightList details={details} />
          <Rule />
        </>
      )}
      <ScoreSummary score={score} isEstimated={estimates.length > 0} />
      {score.total === null && <InsightList details={details} />}
      {breakdown && <ScoreParts {...breakdown} isModest={leadsWithInsights} />}
      {fallback && <Caption>{fallback}</Caption>}
      {heldBack && <Caption>{heldBack}</Caption>}
      <SystemChart details={details} />
      {score.total > 0 && (
        <>
          <Rule />
          <InsightList details={details} />
        </>
      )}
      <Rule />
      {isWhole && <FactorBars bars={bars} total={score.total} />}
      {score.total > 0 && (
        <Caption className='text-xs' testID='score-footnote'>
          {[...estimates, t('total.caution')].join(' ')}
        </Caption>
      )}
    </Panel>
  )
})
