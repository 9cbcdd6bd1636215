import {FC, useCallback, useEffect} from 'react';
import {Keyboard} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';

import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {dismissToast} from 'store/toastSlice';

export const Toast: FC = () => {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => state.toast.message);
  const handleDismiss = useCallback(() => dispatch(dismissToast()), [dispatch]);

  // The keyboard would cover the message.
  useEffect(() => {
    if (message !== null) {
      Keyboard.dismiss();
    }
  }, [message]);

  if (message === null) {
    return null;
  }
  return (
    <Portal>
      <Snackbar key={message} visible onDismiss={handleDismiss} onIconPress={handleDismiss} iconAccessibilityLabel="Dismiss">
        {message}
      </Snackbar>
    </Portal>
  );
};
