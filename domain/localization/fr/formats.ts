import type {Catalogue} from '../catalogue';

export const formats: Catalogue['formats'] = {
  monthNames:
    'janvier,février,mars,avril,mai,juin,juillet,août,septembre,octobre,novembre,décembre',
  shortMonthNames:
    'janv.,févr.,mars,avr.,mai,juin,juil.,août,sept.,oct.,nov.,déc.',
  weekdayNames: 'dimanche,lundi,mardi,mercredi,jeudi,vendredi,samedi',
  shortWeekdayNames: 'dim.,lun.,mar.,mer.,jeu.,ven.,sam.',
  beforeNoon: '{{time}} AM',
  afterNoon: '{{time}} PM',
  month: '{{month}} {{year}}',
  dayFirst: {
    monthDay: '{{day}} {{month}}',
    day: '{{weekday}} {{day}} {{month}}',
    date: '{{day}} {{month}} {{year}}',
  },
  monthFirst: {
    monthDay: '{{day}} {{month}}',
    day: '{{weekday}} {{day}} {{month}}',
    date: '{{day}} {{month}} {{year}}',
  },
  percent: '{{value}} %',
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  delay: {
    seconds_one: '{{count}} seconde',
    seconds_other: '{{count}} secondes',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
  },
  age: {
    seconds: 'il y a quelques secondes',
    minutes_one: 'il y a une minute',
    minutes_other: 'il y a {{count}} minutes',
    hours_one: 'il y a une heure',
    hours_other: 'il y a {{count}} heures',
    days_one: 'il y a un jour',
    days_other: 'il y a {{count}} jours',
    months_one: 'il y a un mois',
    months_other: 'il y a {{count}} mois',
    years_one: 'il y a un an',
    years_other: 'il y a {{count}} ans',
  },
  unit: {
    meters: '{{value}} m',
    kilometers: '{{value}} km',
    kilometersPerHour: '{{value}} km/h',
    feet: '{{value}} pi',
    miles: '{{value}} mi',
    milesPerHour: '{{value}} mi/h',
  },
};
