import type { RecordKind } from '@crosspaws/domain/health/health-record';
import type { ComponentProps } from 'react';
import { IconTile } from '../ui/IconTile';

const TILE_PROPS: Record<RecordKind, ComponentProps<typeof IconTile>> = {
  visit: { icon: 'stethoscope', tone: 'purple' },
  medication: { icon: 'pill', tone: 'green' },
  weight: { icon: 'scale-bathroom', tone: 'teal' },
};

interface RecordKindTileProps {
  kind: RecordKind;
}

export function RecordKindTile({ kind }: RecordKindTileProps) {
  return <IconTile {...TILE_PROPS[kind]} />;
}
