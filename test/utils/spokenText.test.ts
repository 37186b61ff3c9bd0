import { createLocalization } from '../../utils/localization';
import { formatCallout } from '../../utils/spokenText';

function formatCalloutAt(distanceM, paces = {}, language = 'en') {
  const figures = {
    nextCalloutM: distanceM + 500,
    voiceIntervalM: 500,
    currentPaceSPerKm: null,
    avgPaceSPerKm: null,
    ...paces,
  };
  return formatCallout(figures, createLocalization().getFixedT(language));
}

test('speaks the distance, the current pace and the average pace', () => {
  expect(formatCalloutAt(2000, { currentPaceSPerKm: 320, avgPaceSPerKm: 331 })).toBe(
    'Distance 2 kilometres. Current pace 5 minutes 20. Average pace 5 minutes 31.',
  );
});

test('leaves out a current pace that is unknown', () => {
  expect(formatCalloutAt(500, { avgPaceSPerKm: 305 })).toBe(
    'Distance 500 metres. Average pace 5 minutes 5.',
  );
});

test('speaks a pace of 359.6 s as 6 minutes', () => {
  expect(formatCalloutAt(1000, { currentPaceSPerKm: 359.6 })).toBe(
    'Distance 1 kilometre. Current pace 6 minutes.',
  );
});

test.each([
  ['en', 1500, 'Distance 1.5 kilometres.'],
  ['de', 1000, 'Distanz ein Kilometer.'],
  ['de', 1500, 'Distanz 1,5 Kilometer.'],
  ['es', 1500, 'Distancia 1,5 kilómetros.'],
  ['fr', 1500, 'Distance 1,5 kilomètre.'],
  ['fr', 2000, 'Distance 2 kilomètres.'],
])('uses the plural and decimal mark of %s at %d m', (language, distanceM, expectedText) => {
  expect(formatCalloutAt(distanceM, {}, language)).toBe(expectedText);
});
