import debounce from 'lodash/debounce'
import { create } from 'zustand'

import { useCatalogue } from './catalogue.js'

const UNFILTERED = { methods: [], habitableOnly: false }

/** Kept for the session and never stored. `search` follows `typed` after a pause in typing. */
export const useFilters = create(() => ({ typed: '', search: '', ...UNFILTERED, chosenSort: null }))

/** Until a sort is chosen, browsing leads with the best scores and a search is in name order. */
export const sortOf = ({ chosenSort, search }) => chosenSort ?? (search.trim() ? 'name' : 'score')

const searchSoon = debounce((search) => useFilters.setState({ search }), 250)

export function typeSearch(typed) {
  useFilters.setState({ typed })
  searchSoon(typed)
}

export const searchNow = () => searchSoon.flush()

export function searchFor(text) {
  typeSearch(text)
  searchNow()
}

export const clearSearch = () => searchFor('')

/** Builds the index of names while the keyboard opens, so that the first search need not. */
export function prepareSearch() {
  useCatalogue.getState().list.nameIndex()
}

export function toggleMethod(method) {
  useFilters.setState(({ methods }) => ({
    methods: methods.includes(method) ? methods.filter((m) => m !== method) : [...methods, method],
  }))
}

export function toggleHabitableOnly() {
  useFilters.setState(({ habitableOnly }) => ({ habitableOnly: !habitableOnly }))
}

export const sortBy = (chosenSort) => useFilters.setState({ chosenSort })

/** Turns off the method chips and the toggle. The search text stays. */
export const clearFilters = () => useFilters.setState(UNFILTERED)
