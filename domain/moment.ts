// Time zone rules for five years either side of the package's release. The full
// data set adds 680 KB to the app bundle.
export {default as moment} from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
