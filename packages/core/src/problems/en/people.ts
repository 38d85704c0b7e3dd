export const people = {
  acceptTerms: 'Confirm that you are 18 or older and accept the terms.',
  notYourself: 'You can’t do that to yourself.',
  reportTarget: 'Say whom or what you are reporting.',
};
