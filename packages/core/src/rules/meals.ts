import { addToWallTime, eveningOf, HOUR, MINUTE, type WallTime } from './time';

export const meals = ['lunch', 'dinner', 'drinks'] as const;
export type Meal = (typeof meals)[number];

/** Hours after the date's midnight, so drinks run on into the next morning. */
const hours: Record<Meal, { from: number; usual: number; until: number }> = {
  lunch: { from: 11, usual: 13, until: 16 },
  dinner: { from: 17, usual: 19, until: 22 },
  drinks: { from: 20, usual: 21, until: 28 },
};

/** What the Host form is filled in with for a group, which never outgrows it. */
export const GROUP_TABLE = { seats: 6, durationMin: 120 } as const;

export interface Occasion {
  date: string;
  meal: Meal;
}

const atHour = (date: string, hour: number) => addToWallTime(`${date}T00:00`, hour * HOUR);

/** A table is this meal if it starts at `from` or later, and before `until`. */
export const mealWindow = ({ date, meal }: Occasion): { from: WallTime; until: WallTime } => ({
  from: atHour(date, hours[meal].from),
  until: atHour(date, hours[meal].until),
});

/** A table at 20:30 is both dinner and drinks; one at 16:30 is neither. */
export const mealsAt = (startLocal: WallTime): Meal[] =>
  meals.filter((meal) => {
    const { from, until } = mealWindow({ date: eveningOf(startLocal), meal });
    return from <= startLocal && startLocal < until;
  });

/** The meal's usual time, or a half hour that leaves time to get there, while the meal lasts. */
export function suggestedStart(occasion: Occasion, nowLocal: WallTime): WallTime {
  const usual = atHour(occasion.date, hours[occasion.meal].usual);
  const pastHalfHour = Number(nowLocal.slice(-2)) % 30;
  const reachable = addToWallTime(nowLocal, HOUR - pastHalfHour * MINUTE);
  const last = addToWallTime(mealWindow(occasion).until, -MINUTE);
  if (reachable <= usual) return usual;
  return reachable < last ? reachable : last;
}
