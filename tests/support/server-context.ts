import {
  createServerContext,
  type CallerContext,
  type ServerContext,
} from '@crosspaws/functions/core/context';
import { createDevServices } from '../../dev/backend/dev-services';
import './admin';
import { backendAddresses } from './backend-addresses';

const devServices = createDevServices(backendAddresses);

/** For running a trigger's or a job's handler in the test's process. */
export function createTestContext(overrides: Partial<ServerContext> = {}): ServerContext {
  return { ...createServerContext(devServices), ...overrides };
}

/** For running a callable's handler in the test's process, without its validation or rate limit. */
export function createCallerContext(
  uid: string,
  overrides: Partial<CallerContext> = {},
): CallerContext {
  const context = createTestContext(overrides);
  return { uid, signedInAt: context.now, ...context };
}
