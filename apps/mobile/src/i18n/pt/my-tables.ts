export const myTables = {
  upcoming: {
    name: 'Próximas',
    empty: 'Ainda sem planos',
    emptyHelp: 'As mesas que você organiza ou em que tem lugar ficam aqui, mesmo sem conexão.',
  },
  pending: {
    name: 'Pendentes',
    empty: 'Nada pendente',
    emptyHelp: 'Quando você pede um lugar, o pedido espera aqui até ter resposta.',
  },
  past: {
    name: 'Passadas',
    empty: 'Nenhuma mesa passada',
    emptyHelp: 'Depois de uma refeição, venha aqui avaliar quem organizou.',
  },
  requests_one: '{{count}} pedido',
  requests_other: '{{count}} pedidos',
  unread_one: '{{count}} mensagem nova',
  unread_other: '{{count}} mensagens novas',
  stillComing: 'Você ainda vem?',
  rate: 'Avaliar esta mesa',
  attendance: 'Marcar presença',
};
