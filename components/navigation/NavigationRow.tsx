import {CommonActions, useNavigation} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {ListRow, ListRowProps} from 'components/content/ListRow';
import {RootNavigation, RootRoutes} from 'routes';

type RouteWithoutParams = {[Name in keyof RootRoutes]: undefined extends RootRoutes[Name] ? Name : never}[keyof RootRoutes];

interface NavigationRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  route: RouteWithoutParams;
}

/** A list row that opens a screen. */
export const NavigationRow: FC<NavigationRowProps> = ({route, ...rowProps}) => {
  const navigation = useNavigation<RootNavigation>();
  const handlePress = useCallback(() => navigation.dispatch(CommonActions.navigate(route)), [navigation, route]);
  return <ListRow {...rowProps} onPress={handlePress} />;
};
