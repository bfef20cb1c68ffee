import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { suggestSearch } from '../../catalogue/search/select.js'
import { clearFilters, clearSearch, searchFor } from '../../state/filters.js'
import { groupDigits } from '../../utils/format.js'
import { Button } from '../Button.js'
import { Message } from '../Message.js'

function clearEverything() {
  clearFilters()
  clearSearch()
}

function reasonFor({ query, hiddenCount }, t) {
  if (query.search.trim() === '') return t('explore.noneTogether')
  if (hiddenCount === 0) return t('explore.onlyConfirmed')
  return t('explore.hidden', { count: hiddenCount, figure: groupDigits(hiddenCount) })
}

/** Says why the list is empty. Clear filters keeps the search text if that text finds anything. */
export function NoMatch({ selection }) {
  const { t } = useTranslation()
  const { list, query, hiddenCount } = selection
  const isUnknownName = query.search.trim() !== '' && hiddenCount === 0
  const suggestion = useMemo(
    () => (isUnknownName ? suggestSearch(list, query.search) : null),
    [isUnknownName, list, query.search]
  )
  return (
    <Message text={t('explore.empty')} detail={reasonFor(selection, t)}>
      {suggestion && (
        <Button
          label={t('explore.suggestion', { name: suggestion })}
          variant='primary'
          onPress={() => searchFor(suggestion)}
        />
      )}
      <Button
        label={t('explore.clearFilters')}
        onPress={isUnknownName ? clearEverything : clearFilters}
      />
    </Message>
  )
}
