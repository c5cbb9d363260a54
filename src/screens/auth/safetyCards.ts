import type {IllustrationName} from '../../components/illustrations/Illustration';

interface SafetyCard {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export const SAFETY_CARDS: SafetyCard[] = [
  {
    illustration: 'helmet',
    title: 'Wear a helmet',
    message:
      'It should sit level and snug, with the strap fastened. After dark, make sure your lights are on.',
  },
  {
    illustration: 'brakes',
    title: 'Check the bike first',
    message:
      'Squeeze both brakes, press the tires and set the seat. If anything feels wrong, report it and take another bike.',
  },
  {
    illustration: 'trafficRules',
    title: 'Follow the rules of the road',
    message:
      'Ride with traffic, stop at red lights and give way to people walking. E-bikes pull away fast, so start gently.',
  },
  {
    illustration: 'parking',
    title: 'Park with care',
    message:
      'Leave the bike upright in a parking area on the map. Keep sidewalks, ramps and doorways clear.',
  },
];
