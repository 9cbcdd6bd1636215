import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {DetailVariable} from 'domain/detailVariable';
import {RootNavigation} from 'routes';

export const useOpenDetail = (variable: DetailVariable, provider?: string): (() => void) => {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(() => navigation.navigate('detail', {variable, provider}), [navigation, provider, variable]);
};
