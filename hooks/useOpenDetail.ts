import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {DetailVariable} from 'domain/detailVariable';
import {RootNavigation} from 'routes';

export const useOpenDetail = (variable: DetailVariable): (() => void) => {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(() => navigation.navigate('detail', {variable}), [navigation, variable]);
};
