import {FC} from 'react';

import {Icon, IconName} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {StationProps} from 'components/stations/StationProps';
import {Text} from 'components/text/Text';
import {DisplayStatus, getDisplayStatus} from 'domain/stations/stationStatus';
import {useNow} from 'hooks/useNow';
import {ColorToken} from 'theme/colors';

const STATUS_STYLES: Record<DisplayStatus, {label: string; icon: IconName; color: ColorToken}> = {
  live: {label: 'Live', icon: 'access-point', color: 'statusPass'},
  delayed: {label: 'Delayed', icon: 'clock-alert-outline', color: 'statusLimit'},
  connecting: {label: 'Connecting', icon: 'timer-sand', color: 'textSecondary'},
  unverified: {label: 'Not connected', icon: 'access-point-off', color: 'statusLimit'},
  failing: {label: 'Failing', icon: 'access-point-off', color: 'statusFail'},
  missingKeys: {label: 'Needs keys', icon: 'key-outline', color: 'statusLimit'},
};

export const StationStatusLabel: FC<StationProps> = ({overview}) => {
  const {label, icon, color} = STATUS_STYLES[getDisplayStatus(overview, useNow())];
  return (
    <Row gap={4}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" weight="bold" color={color}>
        {label}
      </Text>
    </Row>
  );
};
