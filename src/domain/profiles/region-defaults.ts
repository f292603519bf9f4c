import type { GlucoseUnit, WeightSystem } from '@/src/domain/readings/units';

// Regions whose meters usually read in mmol/L.
const MMOL_REGIONS = new Set(
  (
    'AM AU AZ BA BG BN BW BY CA CH CN CZ DK EE FI FJ FO GB GG GH GL HK HR HU IE IM IS JE JM KE KG KZ LI LT LV ' +
    'MD ME MK MO MT MY NA NL NO NZ RS RU SE SG SI SK TJ TM TZ UA UG UZ VN ZA ZM ZW'
  ).split(' '),
);
const POUND_REGIONS = new Set(['US', 'PR', 'GU', 'VI', 'AS', 'LR', 'MM']);

export function unitsForRegion(region: string | null): { glucoseUnit: GlucoseUnit; weightSystem: WeightSystem } {
  return {
    glucoseUnit: MMOL_REGIONS.has(region ?? '') ? 'mmol' : 'mgdl',
    weightSystem: POUND_REGIONS.has(region ?? '') ? 'us' : 'si',
  };
}
