import { useEffect, useRef } from 'react';
import { View, type ModalProps } from 'react-native';

/** Calls `onDismiss` once `visible` turns false, as iOS does. The preset's mock never calls it. */
export function ModalMock({ visible = true, onDismiss, children }: ModalProps) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (wasVisibleRef.current && !visible) onDismiss?.();
    wasVisibleRef.current = visible;
  }, [visible, onDismiss]);

  return visible ? <View>{children}</View> : null;
}
