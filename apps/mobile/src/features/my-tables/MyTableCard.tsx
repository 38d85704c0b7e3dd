import { useNavigation } from '@react-navigation/native';
import type { Table } from '@sdt/core';
import { observer } from 'mobx-react-lite';
import { t } from '../../i18n';
import type { TableEntry } from '../../stores';
import { Button, Row, type IconName } from '../../ui';
import { LiveTableCard } from '../common/LiveTableCard';
import { isHomeSafeDue } from '../table/home-safe';

interface Prompt {
  label: string;
  icon: IconName;
  screen: 'Table' | 'Manage' | 'Chat' | 'Rate' | 'Attendance';
}

/** What is waiting for the member at this table. */
function promptsOf(table: Table): Prompt[] {
  const { viewer, seatsTaken } = table;
  const { pendingRequests, unreadMessages } = viewer;
  const prompts: (Prompt | false)[] = [
    pendingRequests > 0 && {
      label: t('myTables.requests', { count: pendingRequests }),
      icon: 'people',
      screen: 'Manage',
    },
    unreadMessages > 0 && {
      label: t('myTables.unread', { count: unreadMessages }),
      icon: 'chat',
      screen: 'Chat',
    },
    viewer.reconfirmation === 'due' && {
      label: t('myTables.stillComing'),
      icon: 'clock',
      screen: 'Table',
    },
    isHomeSafeDue(table) && { label: t('table.plan.homeYet'), icon: 'shield', screen: 'Table' },
    viewer.canRate && { label: t('myTables.rate'), icon: 'star', screen: 'Rate' },
    viewer.canMarkAttendance &&
      seatsTaken > 1 && { label: t('myTables.attendance'), icon: 'check', screen: 'Attendance' },
  ];
  return prompts.filter((prompt) => prompt !== false);
}

export const MyTableCard = observer(function MyTableCard({ entry }: { entry: TableEntry }) {
  const navigation = useNavigation();
  const prompts = entry.detail ? promptsOf(entry.detail) : [];
  const footer = prompts.length > 0 && (
    <Row wrap>
      {prompts.map(({ screen, ...prompt }) => (
        <Button
          key={screen}
          small
          grow
          variant="soft"
          {...prompt}
          onPress={() => navigation.navigate(screen, { id: entry.id })}
        />
      ))}
    </Row>
  );
  return <LiveTableCard showDay entry={entry} footer={footer} />;
});
