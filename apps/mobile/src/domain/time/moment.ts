import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/it';

// Loading a locale also makes it the default. Callers name theirs on each moment.
moment.locale('en');

export { moment };
