import { setImmediate } from 'node:timers/promises';
import { CallableError } from '@crosspaws/domain/core/errors';
import { noop } from 'es-toolkit/function';

/** For each fault that can be injected into a step. */
const FAULT_PROBABILITY = 0.02;
const CRASHES = ['crash-before', 'crash-after'] as const;
const REQUEST_FAULTS = ['disconnection', 'lost-reply', ...CRASHES] as const;
const SAVE_FAULTS = ['storage-full', ...CRASHES] as const;
const HANGING_UPLOAD_PROBABILITY = 0.2;

type Fault = (typeof REQUEST_FAULTS | typeof SAVE_FAULTS)[number] | 'outage' | 'hanging-upload';

/** The code that awaits a step of a crashed process never continues. */
function suspendForever(): Promise<never> {
  return new Promise(noop);
}

/** Makes a phone's requests and storage calls fail. A fault lasts until `clearFaults`. */
export function createFaultInjector(random: () => number, onDisconnection: () => void) {
  const injectedFaults: Fault[] = [];
  const activeFaults = new Set<Fault>();
  const runningSteps = new Set<Promise<unknown>>();
  const uploadTimeouts: (() => void)[] = [];

  function hasCrashed(): boolean {
    return CRASHES.some((fault) => activeFaults.has(fault));
  }

  function injectFault(fault: Fault): void {
    injectedFaults.push(fault);
    activeFaults.add(fault);
    if (fault === 'disconnection') onDisconnection();
  }

  async function runStep<T>(faults: readonly Fault[], step: () => Promise<T>): Promise<T> {
    if (hasCrashed()) return suspendForever();
    if (activeFaults.has('outage')) return step();
    const fault = faults.at(Math.floor(random() / FAULT_PROBABILITY));
    const isAfterStep = fault === 'crash-after' || fault === 'lost-reply';
    if (fault && !isAfterStep) injectFault(fault);
    if (hasCrashed()) return suspendForever();

    const result = step();
    runningSteps.add(result);
    await Promise.allSettled([result]);
    runningSteps.delete(result);

    if (isAfterStep) injectFault(fault);
    if (hasCrashed()) return suspendForever();
    if (fault === 'lost-reply') throw new CallableError('unavailable');
    return result;
  }

  function runRequest<T>(sendRequest: () => Promise<T>): Promise<T> {
    return runStep(REQUEST_FAULTS, async () => {
      if (activeFaults.has('disconnection') || activeFaults.has('outage')) {
        throw new CallableError('unavailable');
      }
      // The retry that ends an outage starts under fake timers, which would stall the Firebase SDK.
      await setImmediate();
      return sendRequest();
    });
  }

  /** A hanging upload ends when `signal` aborts or at `timeOutUploads`. */
  function runUpload(uploadFile: () => Promise<string>, signal?: AbortSignal): Promise<string> {
    if (activeFaults.size > 0 || random() >= HANGING_UPLOAD_PROBABILITY)
      return runRequest(uploadFile);
    injectedFaults.push('hanging-upload');
    return new Promise((_resolve, reject) => {
      const failUpload = () => reject(new CallableError('unavailable'));
      signal?.addEventListener('abort', failUpload);
      uploadTimeouts.push(failUpload);
    });
  }

  function timeOutUploads(): void {
    const callbacks = uploadTimeouts.splice(0);
    if (!hasCrashed()) for (const failUpload of callbacks) failUpload();
  }

  function runSave(saveValue: () => Promise<void>): Promise<void> {
    return runStep(SAVE_FAULTS, async () => {
      if (activeFaults.has('storage-full')) throw new Error('database or disk is full');
      return saveValue();
    });
  }

  /** Resolves once no step is running and the code that awaited the last one has started no other. */
  async function waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(runningSteps);
      await setImmediate();
    } while (runningSteps.size > 0);
  }

  return {
    injectedFaults,
    hasCrashed,
    runRequest,
    runUpload,
    timeOutUploads,
    startOutage: () => injectFault('outage'),
    runSave,
    runRemoval: (removeValue: () => Promise<void>) => runStep(CRASHES, removeValue),
    waitUntilIdle,
    clearFaults: () => activeFaults.clear(),
  };
}
