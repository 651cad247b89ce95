// moment with only the zones that our bridges stand in: the full database
// would add most of a megabyte to the phone's bundle.

import moment from 'moment-timezone/moment-timezone.js';
import { ZONES } from './zones';

moment.tz.add(ZONES);

export { moment };
