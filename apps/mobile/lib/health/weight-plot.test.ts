import { getPlotPoints } from './weight-plot';

const FRAME = { width: 120, height: 60, inset: 10 };

test('spaces points by date, with the heaviest at the top', () => {
  const weights = [
    { date: '2026-01-01', weightKg: 10 },
    { date: '2026-01-02', weightKg: 12 },
    { date: '2026-01-05', weightKg: 11 },
  ];

  expect(getPlotPoints(weights, FRAME)).toEqual([
    { x: 10, y: 50 },
    { x: 35, y: 10 },
    { x: 110, y: 30 },
  ]);
});

test('centres points that have no range', () => {
  const weight = { date: '2026-01-01', weightKg: 10 };

  expect(getPlotPoints([weight, weight], FRAME)).toEqual([
    { x: 60, y: 30 },
    { x: 60, y: 30 },
  ]);
});
