import type { Dog } from '@crosspaws/domain/dogs/dog';
import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { ListRow } from '../ui/ListRow';
import { DogPortrait } from './DogPortrait';
import { TemperamentTag } from './TemperamentTag';

interface DogRowProps {
  dog: Dog;
  trailing?: ReactNode;
}

export function DogRow({ dog, trailing }: DogRowProps) {
  const navigation = useAppNavigation();
  const temperament = getPrimaryTemperament(dog.temperament);

  return (
    <ListRow
      title={dog.name}
      titleAccessory={temperament && <TemperamentTag temperament={temperament} />}
      subtitle={dog.breed}
      leading={<DogPortrait dog={dog} />}
      trailing={trailing}
      onPress={() => navigation.navigate('DogProfile', { dogId: dog.id })}
    />
  );
}
