import type { TableFields } from '@sdt/core';
import { invalid } from '../../refusal';
import { isObjectionable } from './text-filter';

/** Refuses the first of these fields that holds objectionable text. */
export function assertFriendly(fields: Record<string, string | null | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (text && isObjectionable(text)) throw invalid(field, 'objectionableText');
  }
}

/** All that a host writes for strangers to read. */
export const assertFriendlyTable = ({ title, description, language }: Partial<TableFields>): void =>
  assertFriendly({ title, description, language });
