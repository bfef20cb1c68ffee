import { FlashList } from '@shopify/flash-list'
import { Keyboard } from 'react-native'

import { WhileFocused } from './WhileFocused'

const KEEP_POSITION = { disabled: true }
const FOOT = { paddingBottom: 16 }

export function List(props) {
  return (
    <WhileFocused>
      <FlashList
        maintainVisibleContentPosition={KEEP_POSITION}
        keyboardShouldPersistTaps='handled'
        // keyboardDismissMode would also end typing, in a browser, when a new query scrolls.
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={FOOT}
        {...props}
      />
    </WhileFocused>
  )
}
