import { cleanText, type Place, type Venue } from '@sdt/core';
import { useEffect, useState } from 'react';
import { useStores } from '../../stores';

const TYPING_PAUSE_MS = 300;
const SUGGESTIONS = 8;

interface Found {
  /** Null until the first answer. The last answer stays while the next is on its way. */
  venues: Venue[] | null;
  failed: boolean;
  searching: boolean;
}

/** Suggests venues as the text changes. `submit` also asks Nominatim, which forbids autocomplete. */
export function useVenueSearch(text: string, { lat, lon, cityId }: Place) {
  const { api } = useStores();
  const q = cleanText(text);
  const [submitted, setSubmitted] = useState<{ q: string } | null>(null);
  const [found, setFound] = useState<Found>({ venues: null, failed: false, searching: true });

  useEffect(() => {
    const abort = new AbortController();
    const submit = q !== '' && submitted?.q === q;
    const search = async () => {
      setFound((last) => ({ ...last, searching: true }));
      const query = { q, lat, lon, cityId, limit: SUGGESTIONS, submit: submit || undefined };
      const result = await api.searchVenues({ query, signal: abort.signal });
      if (abort.signal.aborted) return;
      setFound((last) => ({
        venues: result.isOk() ? result.value.items : (last.venues ?? []),
        failed: result.isErr(),
        searching: false,
      }));
    };
    const timer = setTimeout(search, submit || q === '' ? 0 : TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      abort.abort();
    };
  }, [api, q, submitted, lat, lon, cityId]);

  return {
    ...found,
    typed: q !== '',
    submitted: submitted?.q === q,
    submit: () => setSubmitted({ q }),
  };
}
