import { COLUMN_WIDTH, space } from '@sdt/design';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { useStores } from '../../stores';
import { Chip, ChipRow, GUTTER } from '../../ui';
import { FilterSheet } from './FilterSheet';

const periods = ['today', 'week'] as const;
const switches = ['womenOnly', 'originals', 'hasSeats'] as const;

export const FilterBar = observer(function FilterBar() {
  const { feed } = useStores();
  // A wide window likely has a mouse, which cannot scroll sideways.
  const narrow = useWindowDimensions().width <= COLUMN_WIDTH;
  const { filters } = feed;
  const [sheetOpen, setSheetOpen] = useState(false);
  const { priceBand, billSplit, language, dietary } = filters;
  const count = [priceBand, billSplit, language, ...(dietary ?? [])].filter(Boolean).length;

  return (
    <View style={{ paddingHorizontal: GUTTER, paddingBottom: space.sm }}>
      <ChipRow scroll={narrow} label={t('home.filters.title')}>
        <Chip
          role="button"
          icon="filters"
          label={count > 0 ? t('home.filters.chosen', { count }) : t('home.filters.title')}
          selected={count > 0}
          onPress={() => setSheetOpen(true)}
        />
        {periods.map((when) => (
          <Chip
            key={when}
            label={t(`home.filters.${when}`)}
            selected={filters.when === when}
            onPress={() => feed.filter({ when: filters.when === when ? undefined : when })}
          />
        ))}
        {switches.map((name) => (
          <Chip
            key={name}
            label={t(`home.filters.${name}`)}
            selected={filters[name]}
            onPress={() => feed.filter({ [name]: !filters[name] })}
          />
        ))}
      </ChipRow>
      {sheetOpen && <FilterSheet narrow={narrow} onClose={() => setSheetOpen(false)} />}
    </View>
  );
});
