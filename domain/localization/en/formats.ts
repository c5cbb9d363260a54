export const formats = {
  // Comma-separated, from January and from Sunday.
  monthNames:
    'January,February,March,April,May,June,July,August,September,October,November,December',
  shortMonthNames: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
  weekdayNames: 'Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday',
  shortWeekdayNames: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
  beforeNoon: '{{time}} AM',
  afterNoon: '{{time}} PM',
  month: '{{month}} {{year}}',
  dayFirst: {
    monthDay: '{{day}} {{month}}',
    day: '{{weekday}} {{day}} {{month}}',
    date: '{{day}} {{month}} {{year}}',
  },
  monthFirst: {
    // For regions such as the US. A language that never puts the month first repeats dayFirst.
    monthDay: '{{month}} {{day}}',
    day: '{{weekday}}, {{month}} {{day}}',
    date: '{{month}} {{day}}, {{year}}',
  },
  percent: '{{value}}%',
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  delay: {
    seconds_one: '{{count}} second',
    seconds_other: '{{count}} seconds',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
  },
  age: {
    seconds: 'a few seconds ago',
    minutes_one: 'a minute ago',
    minutes_other: '{{count}} minutes ago',
    hours_one: 'an hour ago',
    hours_other: '{{count}} hours ago',
    days_one: 'a day ago',
    days_other: '{{count}} days ago',
    months_one: 'a month ago',
    months_other: '{{count}} months ago',
    years_one: 'a year ago',
    years_other: '{{count}} years ago',
  },
  unit: {
    meters: '{{value}} m',
    kilometers: '{{value}} km',
    kilometersPerHour: '{{value}} km/h',
    feet: '{{value}} ft',
    miles: '{{value}} mi',
    milesPerHour: '{{value}} mph',
  },
} as const;
