import {FC} from 'react';

import {IconButton} from 'components/content/IconButton';

interface BellButtonProps {
  /** Read by screen readers. */
  windowName: string;
  isSubscribed: boolean;
  onPress: () => void;
}

export const BellButton: FC<BellButtonProps> = ({windowName, isSubscribed, onPress}) =>
  isSubscribed ? (
    <IconButton
      icon="bell-check"
      label={`Unfollow ${windowName}`}
      color="onPrimaryContainer"
      background="primaryContainer"
      onPress={onPress}
    />
  ) : (
    <IconButton icon="bell-outline" label={`Follow ${windowName}`} color="textSecondary" onPress={onPress} />
  );
