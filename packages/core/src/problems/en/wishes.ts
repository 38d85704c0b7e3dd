export const wishes = {
  wishPast: 'That meal is over. Choose a later one.',
  dayTooFar: 'Choose a day within the next {{days}} days.',
  tooManyWishes: 'You can have {{max}} wishes at a time. Withdraw one first.',
  womenOnlyWish: 'Only women can ask for a women-only table.',
  groupIsWomenOnly: 'This group asked for a women-only table.',
  groupIsOpen: 'This group asked for a table that is open to all.',
  groupTime: 'The group is free on {{date}}, for a start from {{from}} and before {{until}}.',
  groupPlace: 'Choose a venue in or near {{city}}, where the group is.',
  tripPast: 'That trip is already over.',
  tripBackwards: 'The last day can’t be before the first.',
  tripTooLong: 'A trip can last up to {{days}} days.',
  tooManyTrips: 'You can have {{max}} trips at a time. Remove one first.',
};
