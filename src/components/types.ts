import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ComponentType} from 'react';

export interface IconProps {
  color?: string;
  size?: number;
}

/** A lucide icon or an entry of `BIKE_TYPE_ICONS`. */
export type IconComponent = ComponentType<IconProps>;

export type LoadStatus = 'loading' | 'ready' | 'offline' | 'error';

export type Tone = 'info' | 'success' | 'warning' | 'error';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};
