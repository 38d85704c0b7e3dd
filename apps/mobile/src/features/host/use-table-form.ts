import { defaultStart, tableFields, type City, type TableFields } from '@sdt/core';

import { useSchemaForm } from '../../forms/use-schema-form';
import { t } from '../../i18n';
import { useStores } from '../../stores';
import { fieldsOf, nowAtVenue, type Draft } from './draft';

type Submit = Parameters<typeof useSchemaForm<Draft, TableFields>>[0]['submit'];

/** The state of a TableForm. Call it in an observer: without a `city`, it follows the one on show. */
export function useTableForm(initial: Draft, submit: Submit, city?: City) {
  const { location } = useStores();
  const deviceOffsetMin = -new Date().getTimezoneOffset();
  const cityOffsetMin = (city ?? location.city)?.utcOffsetMin ?? deviceOffsetMin;
  const form = useSchemaForm({
    schema: tableFields,
    defaults: initial,
    toInput: (draft) => fieldsOf(draft, cityOffsetMin),
    wording: { venueId: t('venues.missing') },
    submit,
  });
  const now = nowAtVenue(form.values, cityOffsetMin);
  return {
    ...form,
    city,
    now,
    start: form.values.startLocal ?? defaultStart(now),
    isOnAnotherClock: (form.values.venue?.utcOffsetMin ?? cityOffsetMin) !== deviceOffsetMin,
  };
}

export type TableFormState = ReturnType<typeof useTableForm>;
