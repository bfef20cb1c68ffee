import dayjs from 'dayjs'
import lowerFirst from 'lodash/lowerFirst.js'

import { groupDigits } from '../utils/format.js'

export const planetCount = (count, t) => t('planetCount', { count, figure: groupDigits(count) })

export const calendarDate = (isoTime, t) => dayjs(isoTime).format(t('dateFormat'))

/** A name from a caption, as it stands in a sentence: "an ultra-hot Jupiter". */
export function withArticle(name) {
  const inSentence = name.startsWith('Neptune') ? name : lowerFirst(name)
  return `${/^[aeiou]/.test(inSentence) ? 'an' : 'a'} ${inSentence}`
}
