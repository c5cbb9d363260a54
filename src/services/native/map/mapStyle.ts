import type {MapStyleElement} from 'react-native-maps';
import {mapColors} from '../../../constants/theme';

const HIDDEN = [{visibility: 'off'}];

/** A later rule overrides an earlier one. */
export const MAP_STYLE: MapStyleElement[] = [
  {elementType: 'geometry', stylers: [{color: mapColors.ground}]},
  {elementType: 'labels.text.fill', stylers: [{color: mapColors.label}]},
  {elementType: 'labels.text.stroke', stylers: [{color: mapColors.ground}]},
  // Hides Google's own icons, which would overlap the bike pins.
  {elementType: 'labels.icon', stylers: HIDDEN},
  {featureType: 'poi.business', stylers: HIDDEN},
  createGeometryRule('poi.park', mapColors.park),
  createGeometryRule('road', mapColors.street),
  createGeometryRule('road.arterial', mapColors.majorStreet),
  createGeometryRule('road.highway', mapColors.majorStreet),
  createGeometryRule('transit.line', mapColors.structure),
  createGeometryRule('water', mapColors.water),
];

function createGeometryRule(
  featureType: string,
  color: string,
): MapStyleElement {
  return {featureType, elementType: 'geometry', stylers: [{color}]};
}
