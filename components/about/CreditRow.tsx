import {FC, useCallback} from 'react';
import {Linking} from 'react-native';

import {DataCredit} from 'components/about/aboutContent';
import {ListRow} from 'components/content/ListRow';
import {Icon} from 'components/core/Icon';
import {useAppDispatch} from 'hooks/useStore';
import {showToast} from 'store/toastSlice';

export const CreditRow: FC<DataCredit> = ({title, description, url}) => {
  const dispatch = useAppDispatch();
  const handlePress = useCallback(
    () => void Linking.openURL(url).catch(() => dispatch(showToast(`Couldn't open ${url}`))),
    [dispatch, url],
  );
  return (
    <ListRow
      title={title}
      description={description}
      trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
      onPress={handlePress}
    />
  );
};
