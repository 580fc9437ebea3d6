import { useCircle } from '../../hooks/circles/use-circles';
import { Tag } from '../ui/Tag';

interface CircleTagProps {
  circleId: string;
}

export function CircleTag({ circleId }: CircleTagProps) {
  const circle = useCircle(circleId).document;
  return circle && <Tag tone="blue" icon="account-group" label={circle.name} />;
}
