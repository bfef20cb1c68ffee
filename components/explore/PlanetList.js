import { useScrollToTop } from '@react-navigation/native'
import { useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { List } from '../List.js'
import { PullToRefresh } from '../PullToRefresh'
import { ListControls } from './ListControls.js'
import { NoMatch } from './NoMatch.js'
import { PlanetRow } from './PlanetRow.js'
import { usePull } from './usePull.js'

export function PlanetList({ selection, onOpen }) {
  const { t } = useTranslation()
  const { list, query, rows, otherNameAt } = selection
  const pull = usePull()

  const view = useRef(null)
  useScrollToTop(view)

  const showsYear = query.sort === 'year'
  const renderRow = useCallback(
    ({ item }) => (
      <PlanetRow
        list={list}
        row={item}
        otherName={otherNameAt(item)}
        showsYear={showsYear}
        onOpen={onOpen}
        t={t}
      />
    ),
    [list, otherNameAt, showsYear, onOpen, t]
  )
  return (
    <List
      ref={view}
      testID='planet-list'
      subject={query}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={<ListControls count={rows.length} />}
      ListEmptyComponent={<NoMatch selection={selection} />}
      refreshControl={<PullToRefresh {...pull} />}
    />
  )
}
