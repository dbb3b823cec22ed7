export type EvidenceSource = { shortName: string; title: string; publisher: string; url: string };

export const EVIDENCE_SOURCES = {
  gallbladderEmptying: {
    shortName: 'Hepatology, 1992',
    title: 'Gallbladder emptying stimuli in obese and normal-weight subjects',
    publisher: 'Hepatology 1992;15:795–798',
    url: 'https://onlinelibrary.wiley.com/doi/10.1002/hep.1840150508/abstract',
  },
  dietaryAdvice: {
    shortName: 'Cambridge University Hospitals',
    title: 'Dietary advice for patients with gallstones',
    publisher: 'Cambridge University Hospitals (NHS)',
    url: 'https://www.cuh.nhs.uk/patient-information/dietary-advice-for-patients-with-gallstones/',
  },
  healthyEating: {
    shortName: 'Guy’s and St Thomas’',
    title: 'Healthy eating for gallstones',
    publisher: 'Guy’s and St Thomas’ hospitals (NHS)',
    url: 'https://www.guysandstthomas.nhs.uk/health-information/healthy-eating-gallstones',
  },
  lowFatDiet: {
    shortName: 'MyHealth Alberta',
    title: 'Low-fat diet for gallbladder disease',
    publisher: 'MyHealth Alberta',
    url: 'https://myhealth.alberta.ca/health/AfterCareInformation/pages/conditions.aspx?HwId=uh4542',
  },
  preoperativeDiet: {
    shortName: 'Laparoscopic Surgery NW',
    title: 'Gallbladder diet',
    publisher: 'Laparoscopic Surgery NW',
    url: 'https://www.laparoscopicsurgerynw.com/contents/gallbladder-diet',
  },
  foodLabels: {
    shortName: 'NHS',
    title: 'Food labels',
    publisher: 'NHS',
    url: 'https://www.nhs.uk/LiveWell/goodfood/Pages/food-labelling-terms.aspx',
  },
} satisfies Record<string, EvidenceSource>;

export type EvidenceSourceId = keyof typeof EVIDENCE_SOURCES;
