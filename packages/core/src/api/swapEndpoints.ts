export const swapEndpoints = {};
