import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import type { ComponentProps } from 'react';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTag } from '../dogs/TemperamentTag';
import { FriendMark } from '../friends/FriendMark';
import { ListRow } from '../ui/ListRow';

interface ActiveDogRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'label' | 'trailing'
> {
  dog: ActiveDog;
  onSelect: (dogId: string) => void;
}

export function ActiveDogRow({ dog, onSelect, ...rowProps }: ActiveDogRowProps) {
  const temperament = getPrimaryTemperament(dog.temperament);

  return (
    <ListRow
      {...rowProps}
      isFlush
      title={dog.name}
      titleAccessory={
        <>
          {temperament && <TemperamentTag temperament={temperament} />}
          {dog.isFriend && <FriendMark />}
        </>
      }
      leading={<DogPortrait dog={dog} />}
      onPress={() => onSelect(dog.id)}
    />
  );
}
