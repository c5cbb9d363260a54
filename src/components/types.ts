import type {ComponentType} from 'react';

export interface IconProps {
  color?: string;
  size?: number;
}

/** A lucide icon or an entry of `BIKE_TYPE_ICONS`. */
export type IconComponent = ComponentType<IconProps>;

export type LoadStatus = 'loading' | 'ready' | 'offline' | 'error';
