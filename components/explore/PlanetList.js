import { useScrollToTop } from '@react-navigation/native'
import { useCallback, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { clearFilters } from '../../state/filters.js'
import { useDownload } from '../../state/useDownload.js'
import { useSelection } from '../../state/usePlanets.js'
import { Button } from '../Button.js'
import { List } from '../List.js'
import { Message } from '../Message.js'
import { PullToRefresh } from '../PullToRefresh'
import { ListControls } from './ListControls.js'
import { PlanetRow } from './PlanetRow.js'

function NoMatch() {
  const { t } = useTranslation()
  return (
    <Message icon='telescope-outline' text={t('explore.empty')}>
      <Button label={t('explore.clearFilters')} onPress={clearFilters} />
    </Message>
  )
}

export function PlanetList({ onOpen }) {
  const { t } = useTranslation()
  const { list, query, rows } = useSelection()
  const { status, start } = useDownload()

  const view = useRef(null)
  useScrollToTop(view)
  useEffect(() => {
    view.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  const showsYear = query.sort === 'year'
  const renderRow = useCallback(
    ({ item }) => <PlanetRow list={list} row={item} showsYear={showsYear} onOpen={onOpen} t={t} />,
    [list, showsYear, onOpen, t]
  )
  return (
    <List
      ref={view}
      testID='planet-list'
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={<ListControls count={rows.length} />}
      ListEmptyComponent={NoMatch}
      refreshControl={<PullToRefresh refreshing={status === 'refreshing'} onRefresh={start} />}
    />
  )
}
