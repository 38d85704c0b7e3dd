import {
  billSplits,
  dietaryTags,
  priceBands,
  spokenLanguages,
  type DietaryTag,
} from '@sdt/core/plain';
import { useState } from 'react';
import { t } from '../../i18n';
import { useStores } from '../../stores';
import type { Filters } from '../../stores/feed';
import { Button, ChipGroup, Row, Sheet } from '../../ui';

const none = { priceBand: undefined, billSplit: undefined, language: undefined, dietary: [] };

export function FilterSheet({ narrow, onClose }: { narrow: boolean; onClose: () => void }) {
  const { feed } = useStores();
  const [draft, setDraft] = useState(feed.filters);
  const change = (changes: Filters) => setDraft({ ...draft, ...changes });
  const apply = (filters: Filters) => {
    onClose();
    feed.filter(filters);
  };

  return (
    <Sheet
      title={t('home.filters.title')}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            grow
            variant="secondary"
            label={t('home.filters.clear')}
            onPress={() => apply(none)}
          />
          <Button grow label={t('home.filters.show')} onPress={() => apply(draft)} />
        </Row>
      }
    >
      <ChipGroup
        mode="optional"
        label={t('home.filters.price')}
        options={priceBands.map((value) => ({ value, label: t(`ui.priceBand.${value}`) }))}
        value={draft.priceBand}
        onChange={(priceBand) => change({ priceBand: priceBand ?? undefined })}
      />
      <ChipGroup
        mode="optional"
        label={t('home.filters.bill')}
        options={billSplits.map((value) => ({ value, label: t(`ui.billSplit.${value}`) }))}
        value={draft.billSplit}
        onChange={(billSplit) => change({ billSplit: billSplit ?? undefined })}
      />
      <ChipGroup<DietaryTag>
        mode="many"
        label={t('home.filters.dietary')}
        options={dietaryTags.map((value) => ({ value, label: t(`ui.dietary.${value}`) }))}
        value={draft.dietary ?? []}
        onChange={(dietary) => change({ dietary })}
      />
      <ChipGroup<string>
        scroll={narrow}
        mode="optional"
        label={t('home.filters.language')}
        options={spokenLanguages.map(({ code, name }) => ({ value: code, label: name }))}
        value={draft.language}
        onChange={(language) => change({ language: language ?? undefined })}
      />
    </Sheet>
  );
}
