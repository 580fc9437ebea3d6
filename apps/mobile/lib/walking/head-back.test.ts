import { CallableError, type ErrorCode } from '@crosspaws/domain/core/errors';
import { buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { startTestPhone } from '../../../../tests/support/walking/test-phone';
import { createWalkingTrace } from '../../../../tests/support/walking/traces';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { startWalk } from './start-walk';
import { headBack } from './walk-route';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useActiveWalkStore;
const CORNER = buildPoint(0, 150);
const END = buildPoint(200, 150);

async function headBackWithoutRouter(errorCode: ErrorCode = 'outside-regions') {
  const phone = await startTestPhone();
  phone.backend.getRoute.mockRejectedValueOnce(new CallableError(errorCode));
  await startWalk(phone.session, { destination: null });
  await phone.replayTrace(createWalkingTrace([ORIGIN, CORNER, END]));
  await headBack(phone.session);
  return phone;
}

test.each<ErrorCode>(['outside-regions', 'unavailable'])(
  'retraces the track after "%s"',
  async (errorCode) => {
    await headBackWithoutRouter(errorCode);

    expect(getState()).toMatchObject({
      route: {
        isRetrace: true,
        distanceM: expect.closeTo(350, -1.5),
        turns: [{ direction: 'left' }],
      },
      walk: { routeErrorCode: null },
      isLoadingRoute: false,
    });
  },
);

test('arrives along the retraced track', async () => {
  const phone = await headBackWithoutRouter();

  await phone.replayTrace(createWalkingTrace([END, CORNER, ORIGIN]));

  expect(getState().walk?.hasArrived).toBe(true);
});

test('replaces the track with a route when the connection returns', async () => {
  const phone = await headBackWithoutRouter('unavailable');
  await phone.setOnline(false);

  await phone.setOnline(true);

  expect(getState().route?.distanceM).toBeCloseTo(250, -1);
});
