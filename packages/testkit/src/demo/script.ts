import type { NewTable, ProfileFields } from '@sdt/core';

// Everyone and everything here is made up, and says so in its name.
const member = (name: string, gender: ProfileFields['gender'], bio: string, other: string) => ({
  name: name.toLowerCase(),
  profile: {
    displayName: `${name} (sample)`,
    gender,
    bio: `A sample member. ${bio}`,
    languages: ['en', other],
  },
});

/** Visitors sign in as the first. */
export const cast = [
  member('Ana', 'woman', 'Draws maps by day and hunts for bakeries after.', 'pt'),
  member('Kofi', 'man', 'Always orders one dish too many.', 'fr'),
  member('Mei', 'woman', 'On the road for a year, ranking noodles.', 'zh'),
  member('Tomas', 'man', 'Carries a card game in every jacket.', 'es'),
  member('Priya', 'woman', 'Up early, and curious about everything.', 'hi'),
  member('Robin', 'nonBinary', 'Translates novels and grows chillies.', 'de'),
  member('Lena', 'woman', 'New in town, and happy to be shown around.', 'sv'),
  member('Omar', 'man', 'Knows where the good coffee is.', 'ar'),
];

export interface Scene {
  venue: string;
  /** Places in the cast. */
  host: number;
  guests: number[];
  /** Days from today. */
  day: number;
  time: string;
  /** Makes it an Original, which its host publishes as staff. */
  themeId?: string;
  table: Partial<NewTable> & { title: string };
}

export const scenes: Scene[] = [
  {
    venue: 'Corner Kitchen',
    host: 1,
    guests: [2, 5, 6],
    day: 0,
    time: '20:00',
    table: {
      title: 'Small plates for newcomers',
      description: 'We order half of the menu and share it. Come as you are.',
      priceBand: 'moderate',
      billSplit: 'even',
      meetingNote: 'The round table by the window',
    },
  },
  {
    venue: 'Green Bowl',
    host: 5,
    guests: [7],
    day: 1,
    time: '12:30',
    table: {
      title: 'Laptops-shut lunch',
      description: 'An hour and a half away from the screen.',
      durationMin: 90,
      seats: 4,
      priceBand: 'budget',
      dietary: ['vegetarian', 'vegan'],
    },
  },
  {
    venue: 'Courtyard',
    host: 2,
    guests: [0, 4],
    day: 1,
    time: '19:00',
    table: {
      title: 'Women travelling solo',
      description: 'Swap routes, tips and stories over a slow dinner.',
      womenOnly: true,
      seats: 5,
      billSplit: 'separate',
    },
  },
  {
    venue: 'Noodle Bar',
    host: 0,
    guests: [3, 6],
    day: 2,
    time: '19:30',
    table: {
      title: 'Noodles and new friends',
      description: 'Hand-pulled noodles, and a walk afterwards for whoever wants one.',
      approvalMode: 'manual',
      priceBand: 'budget',
    },
  },
  {
    venue: 'Tap Room',
    host: 3,
    guests: [1, 5, 7],
    day: 3,
    time: '21:00',
    table: {
      title: 'Cards and a nightcap',
      description: 'Quick games that take a minute to learn.',
      seats: 4,
    },
  },
  {
    venue: 'Garden Café',
    host: 4,
    guests: [0, 6, 7],
    day: 5,
    time: '11:00',
    table: {
      title: 'Long, lazy brunch',
      description: 'Pancakes, a big pot of coffee and no hurry.',
      seats: 8,
      dietary: ['vegetarian', 'alcoholFree'],
    },
  },
  {
    venue: 'Cantina',
    host: 7,
    guests: [1, 2, 4],
    day: 2,
    time: '19:00',
    themeId: 'taco-tuesday',
    table: { title: 'Tacos all round', description: 'Five fillings, one long table.', seats: 8 },
  },
  {
    venue: 'Rooftop',
    host: 6,
    guests: [2, 4],
    day: 4,
    time: '20:00',
    themeId: 'girls-night',
    table: {
      title: 'Dinner on the roof',
      description: 'Sunset first, then dessert.',
      womenOnly: true,
    },
  },
];
