import Svg, {Circle, Path} from 'react-native-svg';
import type {BikeType} from '../../../domain/schemas/fleet';
import {colors, sizes} from '../../constants/theme';
import type {IconComponent, IconProps} from '../types';

// A bike is wider than it is tall; at this ratio it has the visual weight of a square icon of the same size.
const ASPECT_RATIO = 30 / 24;

interface BikeTypeIconProps extends IconProps {
  type: BikeType;
}

function BikeTypeIcon({
  type,
  color = colors.text,
  size = sizes.iconLarge,
}: BikeTypeIconProps) {
  return (
    <Svg
      width={size * ASPECT_RATIO}
      height={size}
      viewBox="0 0 30 24"
      fill="none"
      stroke={color}
      strokeWidth={1.9}
      strokeLinecap="round"
      strokeLinejoin="round">
      {type === 'bike' && (
        <>
          <Circle cx={6} cy={16} r={5} />
          <Circle cx={24} cy={16} r={5} />
          <Path d="M6 16h8l7.5-8M14 16 10 6M8 6h4.5M24 16 20 3h3.5" />
        </>
      )}
      {type === 'ebike' && (
        <>
          <Circle cx={5.5} cy={17} r={4.5} />
          <Circle cx={24.5} cy={17} r={4.5} />
          <Path d="M24.5 17 22.5 5H26" />
          <Path
            d="M16 1.5 9.5 10H14l-.5 7L20 7.5h-4.5z"
            fill={color}
            strokeWidth={1.2}
          />
        </>
      )}
      {type === 'cargo' && (
        <>
          <Circle cx={5.5} cy={16.5} r={4.5} />
          <Circle cx={25.5} cy={18} r={3} />
          <Path d="M5.5 16.5H19M11.5 16.5 8 7M6 7h4M15 8V3h-3" />
          <Path d="M15 8h13l-2.5 4.5H16z" fill={color} />
        </>
      )}
    </Svg>
  );
}

/** For the `icon` prop of chips, rows and discs. */
export const BIKE_TYPE_ICONS: Record<BikeType, IconComponent> = {
  bike: props => <BikeTypeIcon type="bike" {...props} />,
  ebike: props => <BikeTypeIcon type="ebike" {...props} />,
  cargo: props => <BikeTypeIcon type="cargo" {...props} />,
};
