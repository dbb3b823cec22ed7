/** The GSM standard's emergency number, which mobile networks route to the local service. */
export const INTERNATIONAL_EMERGENCY_NUMBER = '112';

/**
 * ISO 3166-1 regions by ambulance number, for regions where that number is not 112. The figures are from the
 * Android Open Source Project's emergency number database (packages/services/Telephony, ecc/input/eccdata.txt).
 */
const REGIONS_BY_NUMBER: Record<string, string> = {
  '000': 'AU',
  '101': 'IL PS',
  '102': 'MV NP',
  '103': 'BY KG KZ MN TJ UA UZ',
  '104': 'CU',
  '110': 'LK SY',
  '111': 'NZ PG',
  '113': 'NO',
  '114': 'MU',
  '115': 'IR PK VN',
  '118': 'BO',
  '119': 'JP KH KR TW',
  '120': 'CN',
  '123': 'CO EG GT',
  '124': 'BA ME',
  '127': 'AL',
  '128': 'NI',
  '131': 'CL',
  '150': 'MA',
  '190': 'TN',
  '192': 'BR MM',
  '193': 'GH',
  '194': 'RS',
  '511': 'BB',
  '911': 'AG AI AM AR AS AW BM BZ CA CR DO EC FJ GD GU HN JO KN KY LC MP MX PA PH PR PY SV TC US UY VC VE VG VI',
  '913': 'GY',
  '919': 'BS',
  '991': 'BN ZM',
  '995': 'SG',
  '997': 'BW SA',
  '998': 'AE MW',
  '999': 'BD BH FK GB HK KE MO MY QA SC UG ZW',
  '1669': 'TH',
  '9999': 'OM',
};

/** Returns the number that reaches an ambulance in `regionCode`; 112 for an unlisted or unknown region. */
export function getEmergencyNumber(regionCode: string | null): string {
  const region = regionCode?.toUpperCase() ?? '';
  const entry = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) => regions.split(' ').includes(region));
  return entry?.[0] ?? INTERNATIONAL_EMERGENCY_NUMBER;
}
