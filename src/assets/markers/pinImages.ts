import type {ImageRequireSource} from 'react-native';
import bikeAvailable from './images/bike-available.png';
import bikeAvailablePrivate from './images/bike-available-private.png';
import bikeLowBattery from './images/bike-lowBattery.png';
import bikeLowBatteryPrivate from './images/bike-lowBattery-private.png';
import bikeReserved from './images/bike-reserved.png';
import bikeReservedPrivate from './images/bike-reserved-private.png';
import bikeStale from './images/bike-stale.png';
import bikeStalePrivate from './images/bike-stale-private.png';
import bikeUnavailable from './images/bike-unavailable.png';
import bikeUnavailablePrivate from './images/bike-unavailable-private.png';
import cargoAvailable from './images/cargo-available.png';
import cargoAvailablePrivate from './images/cargo-available-private.png';
import cargoLowBattery from './images/cargo-lowBattery.png';
import cargoLowBatteryPrivate from './images/cargo-lowBattery-private.png';
import cargoReserved from './images/cargo-reserved.png';
import cargoReservedPrivate from './images/cargo-reserved-private.png';
import cargoStale from './images/cargo-stale.png';
import cargoStalePrivate from './images/cargo-stale-private.png';
import cargoUnavailable from './images/cargo-unavailable.png';
import cargoUnavailablePrivate from './images/cargo-unavailable-private.png';
import ebikeAvailable from './images/ebike-available.png';
import ebikeAvailablePrivate from './images/ebike-available-private.png';
import ebikeLowBattery from './images/ebike-lowBattery.png';
import ebikeLowBatteryPrivate from './images/ebike-lowBattery-private.png';
import ebikeReserved from './images/ebike-reserved.png';
import ebikeReservedPrivate from './images/ebike-reserved-private.png';
import ebikeStale from './images/ebike-stale.png';
import ebikeStalePrivate from './images/ebike-stale-private.png';
import ebikeUnavailable from './images/ebike-unavailable.png';
import ebikeUnavailablePrivate from './images/ebike-unavailable-private.png';
import rider from './images/rider.png';
import {
  getPinImageName,
  type PinAppearance,
  type PinImageName,
} from './pinVariant';

const PIN_IMAGES: Record<PinImageName, ImageRequireSource> = {
  'bike-available': bikeAvailable,
  'bike-available-private': bikeAvailablePrivate,
  'bike-lowBattery': bikeLowBattery,
  'bike-lowBattery-private': bikeLowBatteryPrivate,
  'bike-reserved': bikeReserved,
  'bike-reserved-private': bikeReservedPrivate,
  'bike-stale': bikeStale,
  'bike-stale-private': bikeStalePrivate,
  'bike-unavailable': bikeUnavailable,
  'bike-unavailable-private': bikeUnavailablePrivate,
  'cargo-available': cargoAvailable,
  'cargo-available-private': cargoAvailablePrivate,
  'cargo-lowBattery': cargoLowBattery,
  'cargo-lowBattery-private': cargoLowBatteryPrivate,
  'cargo-reserved': cargoReserved,
  'cargo-reserved-private': cargoReservedPrivate,
  'cargo-stale': cargoStale,
  'cargo-stale-private': cargoStalePrivate,
  'cargo-unavailable': cargoUnavailable,
  'cargo-unavailable-private': cargoUnavailablePrivate,
  'ebike-available': ebikeAvailable,
  'ebike-available-private': ebikeAvailablePrivate,
  'ebike-lowBattery': ebikeLowBattery,
  'ebike-lowBattery-private': ebikeLowBatteryPrivate,
  'ebike-reserved': ebikeReserved,
  'ebike-reserved-private': ebikeReservedPrivate,
  'ebike-stale': ebikeStale,
  'ebike-stale-private': ebikeStalePrivate,
  'ebike-unavailable': ebikeUnavailable,
  'ebike-unavailable-private': ebikeUnavailablePrivate,
  rider,
};

export function getPinImage(appearance: PinAppearance): ImageRequireSource {
  return PIN_IMAGES[getPinImageName(appearance)];
}
