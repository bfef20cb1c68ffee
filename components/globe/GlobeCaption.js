import { View } from 'react-native'

import { Body, Caption } from '../Typography.js'

/** The planet's name in astronomy, over notes that wrap whole. */
export function GlobeCaption({ name, notes, isCentred = false }) {
  return (
    <View accessible>
      <Body className={isCentred ? 'text-center' : ''}>{name}</Body>
      <View className={`flex-row flex-wrap gap-x-1 ${isCentred ? 'justify-center' : ''}`}>
        {notes.map((note, index) => (
          <Caption key={note} className='max-w-full'>
            {index < notes.length - 1 ? `${note} ·` : note}
          </Caption>
        ))}
      </View>
    </View>
  )
}
