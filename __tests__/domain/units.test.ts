import { unitsForRegion } from '@/src/domain/profiles/region-defaults';
import { glucoseScales, parseTyped, shownText, weightScales } from '@/src/domain/readings/units';

const { mgdl, mmol } = glucoseScales;
const { si: kg, us: lb } = weightScales;

test.each([
  [mgdl, '19', 'outOfRange'],
  [mgdl, '20', 'valid'],
  [mgdl, '600', 'valid'],
  [mgdl, '601', 'outOfRange'],
  [mmol, '1.0', 'outOfRange'],
  [mmol, '1.1', 'valid'],
  [mmol, '33.3', 'valid'],
  [mmol, '33.4', 'outOfRange'],
  [kg, '1.9', 'outOfRange'],
  [kg, '2', 'valid'],
  [kg, '400', 'valid'],
  [kg, '400.1', 'outOfRange'],
  [lb, '4.3', 'outOfRange'],
  [lb, '4.4', 'valid'],
  [lb, '881.8', 'valid'],
  [lb, '881.9', 'outOfRange'],
  [mgdl, '100.5', 'tooPrecise'],
  [mmol, '5.65', 'tooPrecise'],
  [mmol, '5.60', 'valid'],
  [mgdl, ' ', 'empty'],
  [mgdl, '1e2', 'notANumber'],
  [mgdl, '0x64', 'notANumber'],
  [mgdl, '-100', 'notANumber'],
  [mmol, '5.6.1', 'notANumber'],
])('typed value %#', (scale, text, status) => {
  expect(parseTyped(text, scale).status).toBe(status);
});

test.each(['5.6', '5,6', ' 5,6 ', '٥٫٦', '۵٫۶'])('"%s" is 5.6 mmol/L, stored unrounded', (text) => {
  expect(parseTyped(text, mmol)).toEqual({ status: 'valid', stored: 5.6 * 18.016 });
});

test('conversions match the published factors', () => {
  expect(shownText(126, mmol)).toBe('7.0');
  expect(shownText(mmol.toStored(7), mgdl)).toBe('126');
  expect(shownText(81.6, lb)).toBe('179.9');
});

test('a mean that falls exactly on a half rounds up', () => {
  for (let tenths = 11; tenths < 333; tenths += 1) {
    const mean = (mmol.toStored(tenths / 10) + mmol.toStored((tenths + 1) / 10)) / 2;
    expect(shownText(mean, mmol)).toBe(((tenths + 1) / 10).toFixed(1));
  }
});

test.each([
  ['US', 'mgdl', 'us'],
  ['GB', 'mmol', 'si'],
  ['FR', 'mgdl', 'si'],
  [null, 'mgdl', 'si'],
])('region %s starts with %s and %s', (region, glucoseUnit, weightSystem) => {
  expect(unitsForRegion(region)).toEqual({ glucoseUnit, weightSystem });
});
