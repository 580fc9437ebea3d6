import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useHardwareBack } from '../../hooks/core/use-hardware-back';

/** Disables iOS's dismissal gesture and Android's back button. Navigation from code still works. */
export function useDismissalLock(isLocked: boolean): void {
  const navigation = useNavigation();

  useHardwareBack(noop, isLocked);
  useEffect(() => navigation.setOptions({ gestureEnabled: !isLocked }), [navigation, isLocked]);
}
