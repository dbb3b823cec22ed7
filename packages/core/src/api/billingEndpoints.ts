export const billingEndpoints = {};
