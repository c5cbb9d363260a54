import type {Catalogue} from '../catalogue';

export const formats: Catalogue['formats'] = {
  monthNames:
    'Januar,Februar,März,April,Mai,Juni,Juli,August,September,Oktober,November,Dezember',
  shortMonthNames:
    'Jan.,Feb.,März,Apr.,Mai,Juni,Juli,Aug.,Sept.,Okt.,Nov.,Dez.',
  weekdayNames: 'Sonntag,Montag,Dienstag,Mittwoch,Donnerstag,Freitag,Samstag',
  shortWeekdayNames: 'So.,Mo.,Di.,Mi.,Do.,Fr.,Sa.',
  beforeNoon: '{{time}} AM',
  afterNoon: '{{time}} PM',
  month: '{{month}} {{year}}',
  dayFirst: {
    monthDay: '{{day}}. {{month}}',
    day: '{{weekday}}, {{day}}. {{month}}',
    date: '{{day}}. {{month}} {{year}}',
  },
  monthFirst: {
    monthDay: '{{day}}. {{month}}',
    day: '{{weekday}}, {{day}}. {{month}}',
    date: '{{day}}. {{month}} {{year}}',
  },
  percent: '{{value}} %',
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  delay: {
    seconds_one: '{{count}} Sekunde',
    seconds_other: '{{count}} Sekunden',
    minutes_one: '{{count}} Minute',
    minutes_other: '{{count}} Minuten',
  },
  age: {
    seconds: 'vor wenigen Sekunden',
    minutes_one: 'vor einer Minute',
    minutes_other: 'vor {{count}} Minuten',
    hours_one: 'vor einer Stunde',
    hours_other: 'vor {{count}} Stunden',
    days_one: 'vor einem Tag',
    days_other: 'vor {{count}} Tagen',
    months_one: 'vor einem Monat',
    months_other: 'vor {{count}} Monaten',
    years_one: 'vor einem Jahr',
    years_other: 'vor {{count}} Jahren',
  },
  unit: {
    meters: '{{value}} m',
    kilometers: '{{value}} km',
    kilometersPerHour: '{{value}} km/h',
    feet: '{{value}} ft',
    miles: '{{value}} mi',
    milesPerHour: '{{value}} mph',
  },
};
