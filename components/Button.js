import { colors } from '../utils/theme.js'
import { Icon } from './Icon.js'
import { Tappable } from './Tappable.js'
import { Body } from './Typography.js'

const VARIANTS = {
  primary: { ground: 'bg-white', color: colors.space },
  plain: { ground: 'bg-raised/70', color: colors.white },
  danger: { ground: 'bg-panel', color: colors.danger },
}

export function Button({ label, icon, onPress, variant = 'plain', disabled = false }) {
  const { ground, color } = VARIANTS[variant]
  return (
    <Tappable
      role='button'
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-lg px-5 py-2 active:opacity-60 ${ground} ${disabled ? 'opacity-50' : ''}`}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Body className='shrink text-center font-semibold' style={{ color }}>
        {label}
      </Body>
    </Tappable>
  )
}
