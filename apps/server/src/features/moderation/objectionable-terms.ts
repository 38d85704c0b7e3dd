// Written in the pattern language of `obscenity`: [x] is optional. Each matches whole words only,
// in lower case, with no doubled i, u, h or k, since the filter collapses those.

const each = (starts: string[], ends: string[]) =>
  starts.flatMap((start) => ends.map((end) => start + end));

/** Words that we know of no innocent use for. */
const words = [
  ...each(['fuck', 'motherfuck', 'f*ck'], ['', 's', 'ed', 'er[s]', 'in[g]']),
  ...each(['fuck'], ['boy[s]', 'buddy', 'face', 'head[s]', 'off', 'wit[s]', 'you']),
  ...each(['shit'], ['', 'ty', 'head[s]', 'hole[s]', 'bag[s]']),
  ...each(['ass', 'arse'], ['hole[s]']),
  ...['bullshit', 'cunt[s]', 'bitch', 'bitches', 'whore[s]', 'slutty', 'wanker[s]', 'twat[s]'],
  ...['dickhead[s]', 'cocksucker[s]', 'blowjob[s]', 'handjob[s]', 'rimjob[s]', 'cumshot[s]'],
  ...['gangbang[s]', 'deepthroat', 'dildos', 'buttplug[s]', 'bukake', 'jizz', 'titties'],
  ...['porno', 'pornhub', 'onlyfans', 'milf[s]', 'orgy', 'orgies', 'nudes', 'sexting'],
  ...['masturbate', 'masturbating', 'masturbation', 'jailbait', 'bestiality'],
  ...['nigger[s]', 'nigga[s]', 'niggaz', 'wetback[s]', 'raghead[s]', 'towelhead[s]', 'kikes'],
  ...['chinks', 'gooks', 'spics', 'tranny', 'trannies', 'shemale[s]', 'retarded'],
];

/**
 * Words that are also a name, a place, a dish or an everyday word in another language, and so count only in
 * an English phrase: Kike is a nickname, faggots are meatballs, and slut is Swedish for "end".
 */
const insults = ['slut[s]', 'fag[s]', 'faggot[s]', 'retard[s]', 'paki[s]', 'chink', 'gook', 'spic'];

const phrases = [
  ...each(['you ', 'you are a ', "you're a ", 'dirty ', 'stupid ', 'filthy ', 'kill '], insults),
  ...each(['you are a ', "you're a ", 'dirty ', 'filthy '], ['kike']),
  ...each(['no ', 'hate '], ['fags', 'sluts', 'retards', 'pakis']),
  ...each(['suck my ', 'lick my ', 'eat my '], ['dick', 'cock', 'pussy', 'ass', 'tits']),
  ...each(['dick ', 'cock ', 'pussy ', 'nude '], ['pic[s]']),
  ...each(['anal ', 'oral ', 'casual ', 'group ', 'looking for ', 'want '], ['sex']),
  ...each(['sex '], ['party', 'date[s]', 'for money']),
  ...each(['child ', 'kiddie ', 'teen ', 'free ', 'watch '], ['porn']),
  ...['rape you', 'kill yourself'],
  ...['heil hitler', 'sieg heil', 'gas the jews'],
];

export const objectionableTerms = [...words, ...phrases];
