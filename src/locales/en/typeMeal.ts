export const typeMeal = {} as const;
