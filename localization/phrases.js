import dayjs from 'dayjs'

import { groupDigits } from '../utils/format.js'

export const planetCount = (count, t) => t('planetCount', { count, figure: groupDigits(count) })

export const calendarDate = (isoTime, t) => dayjs(isoTime).format(t('dateFormat'))
