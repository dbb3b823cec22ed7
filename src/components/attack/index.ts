export * from './attackText';
export * from './CareBanner';
export * from './useEmergencyCall';
