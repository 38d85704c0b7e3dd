import { invalid } from '../../refusal';
import { isObjectionable } from './text-filter';

/** Refuses the first of these fields that holds objectionable text. */
export function assertFriendly(fields: Record<string, string | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (text && isObjectionable(text)) throw invalid(field, 'objectionableText');
  }
}
