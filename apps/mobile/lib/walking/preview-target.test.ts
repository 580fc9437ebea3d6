import { LOOP_DESTINATION } from '../../../../tests/support/walking/builders';
import { useWalkHistoryStore } from '../../stores/walk-history-store';
import { parsePreviewTarget } from './preview-target';

test("sizes a loop by the owner's pace", () => {
  useWalkHistoryStore.setState({ ownPaceMPerS: 1 });

  expect(parsePreviewTarget({ loopMinutes: 30 })).toMatchObject({ loop: { lengthM: 1800 } });
});

test('repeats the loop of an earlier walk', () => {
  expect(parsePreviewTarget({ destination: LOOP_DESTINATION })).toMatchObject({
    kind: 'loop',
    loop: LOOP_DESTINATION.loop,
  });
});

test('ignores a duration that the picker does not offer', () => {
  expect(parsePreviewTarget({ loopMinutes: 9000 })).toBeNull();
});
