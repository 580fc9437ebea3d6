import { formatPolyline, TestMap } from '../test-support/test-map';

const DIRECT_WAY = '0,0 400,0';
const FOOTWAY = '0,0 0,10 400,10 400,0';

test.each([{ highway: 'trunk' }, { highway: 'primary_link' }, { highway: 'secondary' }])(
  'a route prefers a 420 m footway to a 400 m way tagged %j',
  (tags) => {
    const map = new TestMap();
    map.addWay(DIRECT_WAY, tags);
    map.addWay(FOOTWAY, { highway: 'footway' });

    expect(formatPolyline(map.planRoute('0,0', '400,0'))).toBe(FOOTWAY);
  },
);
