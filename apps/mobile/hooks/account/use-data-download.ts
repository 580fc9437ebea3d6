import { useEffect, useState } from 'react';
import { shareAccountData } from '../../lib/account/data-download';
import type { ArchiveProgress } from '../../lib/account/zip-archive';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';

export function useDataDownload() {
  const session = useSession();
  const { runAction, isRunning } = useAction();
  const [controller, setController] = useState<AbortController>();
  const [progress, setProgress] = useState<ArchiveProgress>();

  // A sign-out unmounts the screen, and must not be followed by a share sheet with the data.
  useEffect(() => () => controller?.abort(), [controller]);

  async function downloadData(): Promise<void> {
    const newController = new AbortController();
    const { signal } = newController;
    setController(newController);
    setProgress(undefined);
    await shareAccountData(session, { signal, onProgress: setProgress }).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  }

  return {
    isRunning,
    /** Undefined until the server has listed the files. */
    progress,
    startDownload: () => runAction(downloadData),
    cancelDownload: () => controller?.abort(),
  };
}
