import { Alert } from 'react-native';

import type { Dialogs } from '../systemServices';

export const nativeDialogs: Dialogs = {
  confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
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
        // Android's back button and a tap outside dismiss the dialog without a button.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
