import { FlashList } from '@shopify/flash-list'

import { WhileFocused } from './WhileFocused'

const KEEP_POSITION = { disabled: true }
const FOOT = { paddingBottom: 16 }

export function List(props) {
  return (
    <WhileFocused>
      <FlashList
        maintainVisibleContentPosition={KEEP_POSITION}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        contentContainerStyle={FOOT}
        {...props}
      />
    </WhileFocused>
  )
}
