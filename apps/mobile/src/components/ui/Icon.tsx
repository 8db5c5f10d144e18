import type { ColorName } from '@farnod/shared/theme'
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import { useTheme } from '../../theme/use-theme'

export type IconName = MaterialDesignIconsIconName

type Props = { name: IconName; size?: number; tone?: ColorName }

/** Always decoration: whatever holds it carries the name. */
export function Icon({ name, size = 20, tone = 'ink' }: Props) {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[tone]} />
}
