import { BrandMark } from '../../components/ui/BrandMark';
import { CenteredPage } from '../../components/ui/CenteredPage';

const MARK_SIZE = 120;

/** Continues the splash screen while the session and the account load. */
export function LaunchScreen() {
  return (
    <CenteredPage>
      <BrandMark size={MARK_SIZE} />
    </CenteredPage>
  );
}
