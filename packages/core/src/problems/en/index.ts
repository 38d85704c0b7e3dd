import { general } from './general';
import { people } from './people';
import { places } from './places';
import { tables } from './tables';

export const en = { ...general, ...people, ...places, ...tables };
