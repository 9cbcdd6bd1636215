import {useNavigation} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {Button} from 'components/content/Button';
import {Panel} from 'components/content/Panel';
import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {ReadingGrid} from 'components/stations/ReadingGrid';
import {StationProps} from 'components/stations/StationProps';
import {StrikeDistanceBar} from 'components/stations/StrikeDistanceBar';
import {Text} from 'components/text/Text';
import {formatLightning} from 'domain/stations/readingText';
import {findActiveStrikeKm} from 'domain/stations/strikes';
import {Instant} from 'domain/time/instant';
import {getLocalDate} from 'domain/time/localDate';
import {formatDayAndMonth} from 'domain/time/timeFormatter';
import {formatDistanceKm} from 'domain/units';
import {useNow} from 'hooks/useNow';
import {useStationTimezone} from 'hooks/useStations';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';
import {RootNavigation} from 'routes';
import {useListAlertSettingsQuery} from 'store/alerts/alertSubscriptionsApi';

/** Renders nothing for a station without a lightning sensor. */
export const LightningPanel: FC<StationProps> = ({overview}) => {
  const units = useUnits();
  const now = useNow();
  const timezone = useStationTimezone(overview);
  const timeFormatter = useTimeFormatter(timezone);
  const alertSettings = useListAlertSettingsQuery().data?.find(({location}) => location.id === overview.location?.id);
  const alertKm = alertSettings?.choices.lightningKm ?? null;
  const navigation = useNavigation<RootNavigation>();
  const handleOpenAlerts = useCallback(() => navigation.navigate('alertSettings'), [navigation]);
  const {reading} = overview.pollState;
  if (!reading?.lightning) {
    return null;
  }
  const isToday = (time: Instant): boolean => getLocalDate(time, timezone) === getLocalDate(now, timezone);
  const formatTime = (time: Instant): string =>
    isToday(time) ? timeFormatter.formatTime(time) : formatDayAndMonth(getLocalDate(time, timezone));
  const strikeKm = findActiveStrikeKm(reading.lightning, now);

  return (
    <Panel>
      <Row gap={8}>
        <Icon name="lightning-bolt" size={20} color="statusLimit" />
        <Text role="heading" weight="black">
          {strikeKm === null ? 'Lightning' : 'Lightning nearby'}
        </Text>
      </Row>
      <ReadingGrid
        readings={formatLightning(reading.lightning, {units, formatTime, isReadingFromToday: isToday(reading.observation.time)})}
      />
      {strikeKm !== null && <StrikeDistanceBar strikeKm={strikeKm} alertKm={alertKm} />}
      {alertSettings && (
        <Button
          variant="text"
          icon="bell-outline"
          label={alertKm === null ? 'Turn on lightning alerts' : `Alert within ${formatDistanceKm(alertKm, units)}`}
          onPress={handleOpenAlerts}
        />
      )}
    </Panel>
  );
};
