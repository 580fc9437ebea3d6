import type { Dog } from '@crosspaws/domain/dogs/dog';
import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { ListRow } from '../ui/ListRow';
import { DogPortrait } from './DogPortrait';
import { TemperamentTag } from './TemperamentTag';

interface DogRowProps {
  dog: Dog;
  /** Rendered under the breed. */
  children?: ReactNode;
}

export function DogRow({ dog, children }: DogRowProps) {
  const navigation = useAppNavigation();
  const temperament = getPrimaryTemperament(dog.temperament);

  return (
    <ListRow
      title={dog.name}
      titleAccessory={temperament && <TemperamentTag temperament={temperament} />}
      subtitle={dog.breed}
      leading={<DogPortrait dog={dog} />}
      onPress={() => navigation.navigate('DogProfile', { dogId: dog.id })}
    >
      {children}
    </ListRow>
  );
}
