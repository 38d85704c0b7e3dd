import { t } from '../../i18n';
import { Column, Icon, Row, Text, Touchable } from '../../ui';

const SCORES = [1, 2, 3, 4, 5] as const;
export type Score = (typeof SCORES)[number];

export function Stars({
  value,
  onChange,
}: {
  value: Score | null;
  onChange: (score: Score) => void;
}) {
  return (
    <Column align="center" gap="xs">
      <Row role="radiogroup" aria-label={t('rate.score')} gap="xs">
        {SCORES.map((score) => {
          const lit = value !== null && score <= value;
          return (
            <Touchable
              key={score}
              role="radio"
              aria-checked={score === value}
              aria-label={t('rate.stars', { count: score })}
              onPress={() => onChange(score)}
              style={{ padding: 6 }}
            >
              <Icon name="star" size={40} color={lit ? 'accent' : 'outline'} filled={lit} />
            </Touchable>
          );
        })}
      </Row>
      <Text variant={value ? 'strong' : 'body'} color={value ? 'ink' : 'muted'} center>
        {value ? t(`rate.meaning.of${value}`) : t('rate.private')}
      </Text>
    </Column>
  );
}
