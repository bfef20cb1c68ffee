import { Text } from 'react-native'

function textStyle(classes, defaults) {
  return function StyledText({ className = '', ...props }) {
    return <Text {...defaults} {...props} className={`${classes} ${className}`} />
  }
}

export const Title = textStyle('type-title', { role: 'heading', 'aria-level': 1 })
export const Heading = textStyle('type-heading', { role: 'heading', 'aria-level': 2 })
export const Body = textStyle('type-body')
export const Caption = textStyle('type-caption')
