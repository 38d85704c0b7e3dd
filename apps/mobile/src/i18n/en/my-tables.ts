export const myTables = {
  upcoming: {
    name: 'Upcoming',
    empty: 'No plans yet',
    emptyHelp: 'Tables that you host or have a seat at will be here, even offline.',
  },
  pending: {
    name: 'Pending',
    empty: 'Nothing pending',
    emptyHelp: 'When you ask for a seat, it waits here until the host answers.',
  },
  past: {
    name: 'Past',
    empty: 'No past tables',
    emptyHelp: 'After a meal, come here to rate the host.',
  },
  requests_one: '{{count}} request',
  requests_other: '{{count}} requests',
  unread_one: '{{count}} new message',
  unread_other: '{{count}} new messages',
  stillComing: 'Still coming?',
  rate: 'Rate this table',
  attendance: 'Mark attendance',
};
