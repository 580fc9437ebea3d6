import { BrowsePanel } from '../../components/presence/BrowsePanel';
import { DestinationPanel } from '../../components/walking/DestinationPanel';
import { PreviewPanel } from '../../components/walking/PreviewPanel';
import { SummaryPanel } from '../../components/walking/SummaryPanel';
import { WalkingPanel } from '../../components/walking/WalkingPanel';
import type { MapViewModel } from '../../hooks/map/use-map-view-model';

interface MapPanelProps {
  viewModel: MapViewModel;
}

export function MapPanel({ viewModel }: MapPanelProps) {
  const { mode, nearbyDogs, launcher, avoidance, selectDog } = viewModel;

  switch (mode.name) {
    case 'browse':
      return (
        <BrowsePanel
          nearbyDogs={nearbyDogs}
          onSelectDog={selectDog}
          onStartWalk={viewModel.openPicker}
        />
      );
    case 'picker':
      return <DestinationPanel onSelect={viewModel.openPreview} />;
    case 'preview':
      return (
        <PreviewPanel
          target={mode.target}
          destination={viewModel.destination}
          preview={viewModel.preview}
          walkDogs={viewModel.walkDogs}
          avoidance={avoidance}
          launcher={launcher}
          onSelectDog={selectDog}
        />
      );
    case 'walking':
      return (
        <WalkingPanel
          walk={mode.walk}
          avoidance={avoidance}
          onSelectDog={selectDog}
          onChangeDestination={viewModel.openPicker}
        />
      );
    case 'summary':
      return <SummaryPanel summary={mode.summary} onDismiss={viewModel.goBack} />;
  }
}
