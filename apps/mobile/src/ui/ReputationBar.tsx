import { radius } from '@sdt/design';
import { View } from 'react-native';
import { t } from '../i18n';
import { formatReputation } from '../i18n/format';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

const TOP_SCORE = 5;

/** A bar that is `share` (0 to 1) full. Decoration: say the amount in words. */
export function Meter({ share, color = 'accent' }: { share: number; color?: 'accent' | 'gold' }) {
  const { colors } = useTheme();
  const bar = { height: 8, borderRadius: radius.round };
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.line }]}>
      <View style={[bar, { width: `${share * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function ReputationBar(props: { reputation: number | null; ratingsCount: number }) {
  const { reputation, ratingsCount } = props;
  return (
    <Column gap="sm" accessible>
      <Row justify="space-between" align="baseline">
        <Text variant="label">{t('ui.reputation')}</Text>
        <Text variant="heading">{formatReputation(reputation)}</Text>
      </Row>
      <Meter share={(reputation ?? 0) / TOP_SCORE} />
      <Text variant="small" color="muted">
        {ratingsCount === 0 ? t('ui.noRatings') : t('ui.ratings', { count: ratingsCount })}
      </Text>
    </Column>
  );
}
