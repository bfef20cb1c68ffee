import { Icon } from './Icon.js'
import { Tappable } from './Tappable.js'

export function IconButton({ icon, label, color, onPress, disabled = false }) {
  return (
    <Tappable
      role='button'
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  )
}
