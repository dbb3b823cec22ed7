export const swaps = {} as const;
