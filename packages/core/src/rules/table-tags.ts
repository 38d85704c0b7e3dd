export const priceBands = ['budget', 'moderate', 'upscale'] as const;
export const billSplits = ['separate', 'even', 'hostPays'] as const;
export const dietaryTags = [
  'vegetarian',
  'vegan',
  'halal',
  'kosher',
  'glutenFree',
  'alcoholFree',
] as const;

export type PriceBand = (typeof priceBands)[number];
export type BillSplit = (typeof billSplits)[number];
export type DietaryTag = (typeof dietaryTags)[number];
