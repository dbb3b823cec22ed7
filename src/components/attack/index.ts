export * from './AttackRow';
export * from './attackText';
export * from './CareBanner';
export * from './EndAttackButton';
export * from './MedicalCardButton';
export * from './useEmergencyCall';
export * from './useOpenAttack';
