import type { SentPush } from '../../backend/dev-server-client';
import { tapNotification } from '../notifications/banner-store';
import { usePushInboxStore } from '../notifications/fake-push-sender';
import { setDemoPanelOpen } from './demo-panel-store';
import { DemoButton } from './DemoButton';
import { DemoSection } from './DemoSection';

function replayTap(push: SentPush): void {
  setDemoPanelOpen(false);
  tapNotification(push);
}

export function PushControls() {
  const { pushes, pollError } = usePushInboxStore();
  const hint = pushes.length === 0 ? 'None for this device yet.' : 'Press one to replay its tap.';

  return (
    <DemoSection title="Recent pushes" note={pollError ?? hint}>
      {[...pushes].reverse().map((push) => (
        <DemoButton
          key={push.id}
          label={push.title}
          detail={push.body}
          onPress={() => replayTap(push)}
        />
      ))}
    </DemoSection>
  );
}
