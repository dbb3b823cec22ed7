import type { TriggerClass } from '../../ingredients';
import type { EvidenceSourceId } from './evidenceSources';

export const GENERAL_REASONS: Record<TriggerClass, { text: string; sourceId: EvidenceSourceId }> = {
  addedFat: {
    text: 'Oils and cooking fats are almost all fat, and fat makes the gallbladder squeeze.',
    sourceId: 'preoperativeDiet',
  },
  cheese: {
    text: 'Most cheese is a fifth to a third fat, and fat makes the gallbladder squeeze.',
    sourceId: 'lowFatDiet',
  },
  chocolate: {
    text: 'Chocolate is about one third fat, and fat makes the gallbladder squeeze.',
    sourceId: 'gallbladderEmptying',
  },
  dairyFat: {
    text: 'Dairy fat, as in butter and cream, makes the gallbladder squeeze, which can set off pain.',
    sourceId: 'lowFatDiet',
  },
  eggYolk: {
    text: 'An egg yolk holds about 5 g of fat, which makes the gallbladder squeeze. The white has almost none.',
    sourceId: 'gallbladderEmptying',
  },
  fattyMeat: {
    text: 'Fatty and processed meats carry a lot of fat, which makes the gallbladder squeeze.',
    sourceId: 'lowFatDiet',
  },
  fried: {
    text: 'Fried food soaks up oil, and that fat makes the gallbladder squeeze.',
    sourceId: 'lowFatDiet',
  },
  highFat: {
    text: 'This is rich in fat. Any fat, even a healthy kind, makes the gallbladder squeeze.',
    sourceId: 'gallbladderEmptying',
  },
  pastry: {
    text: 'Pastry, cakes and cookies are made with plenty of butter or oil, which makes the gallbladder squeeze.',
    sourceId: 'preoperativeDiet',
  },
  richSauce: {
    text: 'Rich sauces and dressings are built on oil, butter or cream, which make the gallbladder squeeze.',
    sourceId: 'preoperativeDiet',
  },
};
