import type { LocationPermission } from '@crosspaws/mobile/services/location/location-service';
import { DEMO_POSITION } from '../../seed/logins';
import {
  configureSimulator,
  setWalkerPosition,
  takeWrongTurn,
  useSimulatorStore,
} from '../location/simulator-store';
import { DemoButton } from './DemoButton';
import { DemoSection } from './DemoSection';

const SPEED_FACTORS = [0, 1, 3, 10];

const POSITIONS = [
  { label: 'Start', point: DEMO_POSITION },
  { label: 'Parque Rodó', point: { lat: -34.9125, lng: -56.1665 } },
  { label: 'Ciudad Vieja', point: { lat: -34.9068, lng: -56.2032 } },
  { label: 'Outside the region', point: { lat: -34.4626, lng: -57.84 } },
];

const PERMISSIONS: { label: string; value: LocationPermission }[] = [
  { label: 'Precise', value: 'granted' },
  { label: 'Approximate', value: 'approximate' },
  { label: 'Denied', value: 'denied' },
  { label: 'Not asked', value: 'undetermined' },
];

export function SimulatorControls() {
  const { speedFactor, permission, isGpsLost } = useSimulatorStore();

  return (
    <>
      <DemoSection title="Simulated walk">
        {SPEED_FACTORS.map((factor) => (
          <DemoButton
            key={factor}
            label={factor === 0 ? 'Pause' : `${factor}×`}
            isSelected={factor === speedFactor}
            onPress={() => configureSimulator({ speedFactor: factor })}
          />
        ))}
        <DemoButton
          label="GPS lost"
          isSelected={isGpsLost}
          onPress={() => configureSimulator({ isGpsLost: !isGpsLost })}
        />
        <DemoButton label="Wrong turn" onPress={takeWrongTurn} />
      </DemoSection>
      <DemoSection title="Jump to">
        {POSITIONS.map(({ label, point }) => (
          <DemoButton key={label} label={label} onPress={() => setWalkerPosition(point)} />
        ))}
      </DemoSection>
      <DemoSection title="Location permission">
        {PERMISSIONS.map(({ label, value }) => (
          <DemoButton
            key={value}
            label={label}
            isSelected={value === permission}
            onPress={() => configureSimulator({ permission: value })}
          />
        ))}
      </DemoSection>
    </>
  );
}
