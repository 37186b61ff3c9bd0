import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette, type ColorRole } from '../../context/PaletteContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Without a label, the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'text', label }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons
      name={name}
      size={size}
      color={palette[color]}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
