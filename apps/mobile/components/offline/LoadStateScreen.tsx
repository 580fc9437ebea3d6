import type { LoadState } from '../../hooks/core/use-listener';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { LoadStateView } from './LoadStateView';

interface LoadStateScreenProps {
  title: string;
  state: LoadState;
}

/** Stands in for a detail screen or an editor whose document is not available. */
export function LoadStateScreen({ title, state }: LoadStateScreenProps) {
  return (
    <Screen title={title}>
      <ScrollContent>
        <LoadStateView state={state} />
      </ScrollContent>
    </Screen>
  );
}
