import {useNavigation} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {AlertList} from 'components/alerts/AlertList';
import {IconButton} from 'components/content/IconButton';
import {Panel} from 'components/content/Panel';
import {CardProps} from 'components/dashboard/CardProps';
import {useAlerts} from 'hooks/useAlerts';
import {useTheme} from 'hooks/useTheme';
import {RootNavigation} from 'routes';
import {getSeverityAccentColor} from 'theme/hazardSymbols';

export const AlertsCard: FC<Pick<CardProps, 'location'>> = ({location}) => {
  const navigation = useNavigation<RootNavigation>();
  const {isDark} = useTheme();
  const result = useAlerts(location);
  const highestSeverity = result.alerts[0]?.severity;

  const handleSelect = useCallback(
    (hazardId: string) => navigation.navigate('tabs', {screen: 'dashboard', params: {hazardId}}),
    [navigation],
  );
  const handleOpenSettings = useCallback(() => navigation.navigate('alertSettings'), [navigation]);

  return (
    <Panel
      padding={0}
      paddingHorizontal={16}
      style={highestSeverity && {borderWidth: 2, borderColor: getSeverityAccentColor(highestSeverity, isDark)}}>
      <AlertList
        result={result}
        timezone={location.timezone}
        emptyAction={<IconButton icon="bell-outline" label="Alert settings" color="textSecondary" onPress={handleOpenSettings} />}
        onSelect={handleSelect}
      />
    </Panel>
  );
};
