import { onLog } from 'firebase/app';
import { restartListeners } from '../../apps/mobile/lib/firebase/read-documents';
import type { Services } from '../../apps/mobile/services/services';
import { addTeardown } from './teardown';

const CORRUPT_STREAM_MESSAGE = 'Received message larger than max';

/**
 * The emulator occasionally corrupts a gRPC stream, after which the SDK waits about 60 s to
 * reconnect. This reconnects at once. https://github.com/firebase/firebase-tools/issues/8654
 */
export function reconnectOnCorruptStream(
  services: Pick<Services, 'firebase' | 'errorReporter'>,
): void {
  onLog(({ message }) => {
    if (!message.includes(CORRUPT_STREAM_MESSAGE)) return;
    restartListeners(services).catch(services.errorReporter.report);
  });
  addTeardown(() => onLog(null));
}
