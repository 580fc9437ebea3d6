import { parseBackendAddresses } from '../../dev/backend/addresses';

// Without the variable, the default addresses would point the tests at `npm run dev`'s data.
if (!process.env.DEV_BACKEND) {
  throw new Error('DEV_BACKEND is not set. Run this test with `npm test -- <path>`.');
}

export const backendAddresses = parseBackendAddresses(process.env.DEV_BACKEND);
