import { open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Calls `onLine` for every line written to `path` until `signal` aborts, like `tail -f`. */
export async function followFile(
  path: string,
  signal: AbortSignal,
  onLine: (line: string) => void,
): Promise<void> {
  const file = await open(path);
  let incompleteLine = '';
  let isLastRead = false;
  while (!isLastRead) {
    await sleep(POLL_INTERVAL_MS);
    isLastRead = signal.aborted;
    const lines = (incompleteLine + (await file.readFile('utf8'))).split('\n');
    incompleteLine = lines.pop() ?? '';
    for (const line of lines) onLine(line);
  }
  await file.close();
}
