import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import type { ComponentProps } from 'react';
import { Avatar } from '../ui/Avatar';

interface DogPortraitProps extends Pick<ComponentProps<typeof Avatar>, 'size' | 'ringColor'> {
  dog: Pick<DogSummary, 'name' | 'photoUrl'>;
}

export function DogPortrait({ dog, ...avatarProps }: DogPortraitProps) {
  return <Avatar {...avatarProps} name={dog.name} url={dog.photoUrl} placeholderIcon="dog" />;
}
