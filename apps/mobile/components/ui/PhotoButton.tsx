import { useState, type ReactNode } from 'react';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from './Touchable';

interface PhotoButtonProps {
  url: string;
  label: string;
  /** The thumbnail. */
  children: ReactNode;
}

/** Opens `url` in the full-screen viewer. */
export function PhotoButton({ url, label, children }: PhotoButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && <PhotoViewer urls={[url]} initialIndex={0} onClose={() => setIsOpen(false)} />}
    </>
  );
}
