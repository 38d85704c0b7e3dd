import { useNavigation } from '@react-navigation/native';
import { space } from '@sdt/design';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { useLiveSeats, useStores, type TableEntry } from '../../stores';
import { Column, GUTTER, TeaserCard, Text } from '../../ui';

/** The rest are a tap away, behind the Originals filter. */
const MOST_TEASERS = 8;

/** Upcoming Originals near the place on show. */
export const TeaserRow = observer(function TeaserRow() {
  const entries = useStores().originals.list?.items?.filter((entry) => entry.isUpcoming) ?? [];
  if (entries.length === 0) return null;
  return (
    <Column gap="md" style={styles.section}>
      <Text variant="title" heading={2}>
        {t('originals.row')}
      </Text>
      <ScrollView
        horizontal
        testID="teasers"
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.cards}
      >
        {entries.slice(0, MOST_TEASERS).map((entry) => (
          <Teaser key={entry.id} entry={entry} />
        ))}
      </ScrollView>
    </Column>
  );
});

const Teaser = observer(function Teaser({ entry }: { entry: TableEntry }) {
  const navigation = useNavigation();
  useLiveSeats(entry.id);
  const open = () => navigation.navigate('Table', { id: entry.id });
  return entry.card && <TeaserCard table={entry.card} onPress={open} />;
});

const styles = StyleSheet.create({
  section: { paddingTop: space.sm },
  bleed: { marginHorizontal: -GUTTER },
  cards: { gap: space.md, paddingHorizontal: GUTTER },
});
