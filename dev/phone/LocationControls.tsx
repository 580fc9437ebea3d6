import { DemoButton } from '../app/controls/DemoButton';
import { DemoSection } from '../app/controls/DemoSection';
import { SimulatorControls } from '../app/controls/SimulatorControls';
import { isRealGpsSelected, setRealGpsSelected } from './location-source';

export function LocationControls() {
  return (
    <>
      <DemoSection title="Location source" note="Changing the source restarts the app.">
        <DemoButton
          label="Simulator"
          isSelected={!isRealGpsSelected}
          onPress={() => setRealGpsSelected(false)}
        />
        <DemoButton
          label="Real GPS"
          isSelected={isRealGpsSelected}
          onPress={() => setRealGpsSelected(true)}
        />
      </DemoSection>
      {!isRealGpsSelected && <SimulatorControls />}
    </>
  );
}
