export const staff = {
  ownFile: 'Another curator must handle anything about you.',
  notSuspended: 'This member isn’t suspended.',
  unknownTheme: 'Choose a theme from the list.',
  themeExists: 'There is already a theme with this name.',
  unknownHost: 'No active member has this id. They can copy it from their Profile.',
  hostInReview: 'Nobody can host an Original while their profile is in review.',
  hostBusy: 'The host has a seat at another table at that time.',
  hostNotAccepted: 'The member you named hasn’t accepted. Wait, name another, or host it yourself.',
  alreadyPublished: 'This Original is published. It can be cancelled, but not deleted.',
};
