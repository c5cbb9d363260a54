import type {Position} from '../../domain/schemas/common';

export const DEMO_CITY_CENTER: Position = {lat: 45.5205, lng: -122.6455};

export const DEMO_CITY_TIMEZONE = 'America/Los_Angeles';
