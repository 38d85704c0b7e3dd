export const staff = {
  ownFile: 'O que diz respeito a você deve ser tratado por outra pessoa da equipe.',
  notSuspended: 'Esta conta não está suspensa.',
  unknownTheme: 'Escolha um tema da lista.',
  themeExists: 'Já existe um tema com este nome.',
  unknownHost: 'Nenhum membro ativo tem este id. A pessoa pode copiá-lo no Perfil.',
  hostInReview: 'Ninguém pode organizar um Original enquanto o perfil está em análise.',
  hostBusy: 'Quem organiza tem lugar em outra mesa nesse horário.',
  hostNotAccepted: 'A pessoa indicada não aceitou. Espere, indique outra ou organize você.',
  alreadyPublished: 'Este Original está publicado. Pode ser cancelado, mas não excluído.',
};
