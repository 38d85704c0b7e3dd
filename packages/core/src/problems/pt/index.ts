import { general } from './general';
import { people } from './people';
import { places } from './places';
import { staff } from './staff';
import { tables } from './tables';
import { wishes } from './wishes';

/** Model-made. */
export const pt = { ...general, ...people, ...places, ...staff, ...tables, ...wishes };
