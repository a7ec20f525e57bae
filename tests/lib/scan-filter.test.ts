import { createScanFilter } from '@/lib/scan-filter';

function listAcceptedCodes(detections: [code: string, timeMs: number][]) {
  const isNewScan = createScanFilter();
  return detections.filter(([code, timeMs]) => isNewScan(code, timeMs)).map(([code]) => code);
}

test('a code detected every 500 ms for 3 s is accepted once', () => {
  const times = [0, 500, 1000, 1500, 2000, 2500, 3000];

  expect(listAcceptedCodes(times.map((timeMs) => ['A', timeMs]))).toEqual(['A']);
});

test('a code that returns after 2 s out of view is accepted again', () => {
  expect(
    listAcceptedCodes([
      ['A', 0],
      ['A', 2000],
    ]),
  ).toEqual(['A', 'A']);
});

test('two codes in view together are each accepted once', () => {
  expect(
    listAcceptedCodes([
      ['A', 0],
      ['B', 100],
      ['A', 200],
      ['B', 300],
    ]),
  ).toEqual(['A', 'B']);
});
