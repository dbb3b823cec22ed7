export const attack = {} as const;
