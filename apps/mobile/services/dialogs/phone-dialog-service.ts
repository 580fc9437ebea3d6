import { Alert } from 'react-native';
import type { DialogService } from './dialog-service';

export const phoneDialogService: DialogService = {
  confirmAction({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        // Android's back button dismisses the dialog without pressing a button.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },

  showMessage({ title, message, dismissLabel }) {
    Alert.alert(title, message, [{ text: dismissLabel }], { cancelable: true });
  },
};
