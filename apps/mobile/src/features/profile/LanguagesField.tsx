import { languageKey, languageName, spokenLanguages } from '@sdt/core';
import { useState } from 'react';
import { t } from '../../i18n';
import { Chip, ChipRow, Field } from '../../ui';

const SHOWN_AT_FIRST = 6;

interface LanguagesFieldProps {
  value: string[];
  onChange: (languages: string[]) => void;
  error?: string;
}

export function LanguagesField({ value, onChange, error }: LanguagesFieldProps) {
  const [expanded, setExpanded] = useState(false);
  const [saved] = useState(value);
  const offered = spokenLanguages.slice(0, expanded ? undefined : SHOWN_AT_FIRST);
  // A profile may hold any spelling, and languages that have no chip of their own.
  const options = new Map(
    [...offered.map(({ code }) => code), ...saved].map((name) => [languageKey(name), name]),
  );
  const label = t('profile.languages');

  return (
    <Field label={label} error={error}>
      <ChipRow label={label}>
        {[...options].map(([key, name]) => {
          const others = value.filter((spoken) => languageKey(spoken) !== key);
          const selected = others.length < value.length;
          return (
            <Chip
              key={key}
              label={languageName(name)}
              selected={selected}
              onPress={() => onChange(selected ? others : [...value, name])}
            />
          );
        })}
        {!expanded && (
          <Chip
            role="button"
            icon="add"
            label={t('profile.moreLanguages')}
            onPress={() => setExpanded(true)}
          />
        )}
      </ChipRow>
    </Field>
  );
}
