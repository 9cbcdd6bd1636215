import {FC, memo} from 'react';

import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {Location} from 'domain/location';
import {describeRainOutlook} from 'domain/nowcast/rainOutlook';
import {useForecast} from 'hooks/useForecast';
import {useNow} from 'hooks/useNow';
import {useNowcast} from 'hooks/useNowcast';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface RainHeadlineProps {
  location: Location;
}

const RainHeadlineContent: FC<RainHeadlineProps> = ({location}) => {
  const now = useNow();
  const nowcast = useNowcast(location);
  const {forecast} = useForecast(location);
  const timeFormatter = useTimeFormatter(location.timezone);

  if (!nowcast && !forecast) {
    return null;
  }
  return (
    <Row gap={8}>
      <Icon name="umbrella-outline" size={22} color="primary" />
      <Text weight="black">{describeRainOutlook({nowcast, forecast}, now, timeFormatter)}</Text>
    </Row>
  );
};

/** The next rain at a location. Memoized, because the map renders on every step of its animation. */
export const RainHeadline = memo(RainHeadlineContent);
