export const people = {
  acceptTerms: 'Confirme que tem 18 anos ou mais e aceite os termos.',
  notYourself: 'Você não pode fazer isso consigo.',
  reportTarget: 'Diga quem ou o que você está denunciando.',
};
