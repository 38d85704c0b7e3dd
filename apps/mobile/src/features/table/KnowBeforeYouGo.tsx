import type { Table } from '@sdt/core';
import { t } from '../../i18n';
import { Icon, Row, Section, tagsOf, Text } from '../../ui';

export function KnowBeforeYouGo({ table }: { table: Table }) {
  const tags = tagsOf(table);
  if (tags.length === 0) return null;
  return (
    <Section title={t('table.knowBefore')}>
      <Row wrap gap="md">
        {tags.map(({ icon, label }) => (
          <Row key={label} style={{ minWidth: '46%', maxWidth: '100%' }}>
            <Icon name={icon} color="muted" />
            <Text>{label}</Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}
