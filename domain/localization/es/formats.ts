import type {Catalogue} from '../catalogue';

export const formats: Catalogue['formats'] = {
  monthNames:
    'enero,febrero,marzo,abril,mayo,junio,julio,agosto,septiembre,octubre,noviembre,diciembre',
  shortMonthNames: 'ene,feb,mar,abr,may,jun,jul,ago,sept,oct,nov,dic',
  weekdayNames: 'domingo,lunes,martes,miércoles,jueves,viernes,sábado',
  shortWeekdayNames: 'dom,lun,mar,mié,jue,vie,sáb',
  beforeNoon: '{{time}} a. m.',
  afterNoon: '{{time}} p. m.',
  month: '{{month}} de {{year}}',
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
    seconds_one: '{{count}} segundo',
    seconds_other: '{{count}} segundos',
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minutos',
  },
  age: {
    seconds: 'hace unos segundos',
    minutes_one: 'hace un minuto',
    minutes_other: 'hace {{count}} minutos',
    hours_one: 'hace una hora',
    hours_other: 'hace {{count}} horas',
    days_one: 'hace un día',
    days_other: 'hace {{count}} días',
    months_one: 'hace un mes',
    months_other: 'hace {{count}} meses',
    years_one: 'hace un año',
    years_other: 'hace {{count}} años',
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
