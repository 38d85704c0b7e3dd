export const people = {
  acceptTerms: 'Confirma que tienes 18 años o más y acepta las condiciones.',
  notYourself: 'No puedes hacer eso contigo.',
  reportTarget: 'Indica a quién o qué denuncias.',
};
