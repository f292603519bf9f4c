import { GLUCOSE_UNITS, glucoseScales, type Scale } from '@/src/domain/readings/units';

/** Grams per litre is usual in France. Unrecognised, its values would pass for very low mmol/L. */
export const FILE_UNITS = [...GLUCOSE_UNITS, 'gl'] as const;
export type FileUnit = (typeof FILE_UNITS)[number];

const MGDL_PER_GL = 100;

export const fileScales: Record<FileUnit, Pick<Scale, 'symbol' | 'min' | 'max' | 'toStored'>> = {
  ...glucoseScales,
  gl: {
    symbol: 'g/L',
    min: glucoseScales.mgdl.min / MGDL_PER_GL,
    max: glucoseScales.mgdl.max / MGDL_PER_GL,
    toStored: (gramsPerLitre) => Number((gramsPerLitre * MGDL_PER_GL).toFixed(6)),
  },
};
