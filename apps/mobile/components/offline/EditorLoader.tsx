import { useState, type ReactNode } from 'react';
import type { LiveDocument } from '../../hooks/core/use-live-document';
import { LoadStateScreen } from './LoadStateScreen';

interface EditorLoaderProps<T> {
  title: string;
  source: LiveDocument<T>;
  children: (document: T) => ReactNode;
}

/**
 * Renders an editor once its document has loaded, and keeps that first version: the form must not
 * unmount and lose its input when the document changes or disappears.
 */
export function EditorLoader<T>({ title, source, children }: EditorLoaderProps<T>) {
  const [document, setDocument] = useState<T | null>(source.document);
  if (document === null && source.document !== null) setDocument(source.document);

  return document === null ? <LoadStateScreen title={title} state={source} /> : children(document);
}
