import {NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {FC, useCallback, useEffect, useState} from 'react';

import {ConfirmDialog} from 'components/content/ConfirmDialog';
import {RootNavigation} from 'routes';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Closes the screen without a question. */
  isSaved: boolean;
}

/** Asks before any navigation discards a form's changes, including the back gesture and Android's back button. */
export const UnsavedChangesGuard: FC<UnsavedChangesGuardProps> = ({isDirty, isSaved}) => {
  const navigation = useNavigation<RootNavigation>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({data}) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const handleDiscard = useCallback(() => blockedAction && navigation.dispatch(blockedAction), [blockedAction, navigation]);
  const handleCancel = useCallback(() => setBlockedAction(null), []);

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Discard changes?"
      description="Your changes haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={handleDiscard}
      onCancel={handleCancel}
    />
  );
};
