import {FC} from 'react';

import {Button} from 'components/content/Button';
import {Icon, IconName} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {LAYER_DEFINITIONS} from 'components/map/layerDefinitions';
import {Text} from 'components/text/Text';
import {TextColumn} from 'components/text/TextColumn';
import {MapLayerId} from 'domain/map/mapLayer';
import {useIsOnline} from 'hooks/useIsOnline';
import {TimelineResult} from 'hooks/useTimeline';

interface NoticeProps {
  icon: IconName;
  title: string;
  description: string;
  onRetry?: () => unknown;
}

/** A compact `StatusMessage`, which leaves the map visible. */
const Notice: FC<NoticeProps> = ({icon, title, description, onRetry}) => (
  <Row gap={12} justify="flex-end" wrap aria-live="polite">
    <Icon name={icon} color="textSecondary" />
    <TextColumn>
      <Text weight="black">{title}</Text>
      <Text variant="footnote" color="textSecondary">
        {description}
      </Text>
    </TextColumn>
    {onRetry && <Button variant="text" label="Retry" onPress={onRetry} />}
  </Row>
);

interface LayerStatusProps {
  layerId: MapLayerId;
  result: TimelineResult;
}

/** Takes the place of the legend while the layer has nothing to show. */
export const LayerStatus: FC<LayerStatusProps> = ({layerId, result: {timeline, failure, refresh}}) => {
  const isOnline = useIsOnline();
  const {title, icon} = LAYER_DEFINITIONS[layerId];

  if (failure) {
    const description = isOnline ? "We couldn't get it from the server." : "You're offline. The base map still works.";
    return <Notice icon="cloud-off-outline" title={`${title} not loaded`} description={description} onRetry={refresh} />;
  }
  if (timeline) {
    return (
      <Notice
        icon="map-marker-off-outline"
        title="Not available here"
        description={`No ${title.toLowerCase()} data for this area. Try another layer or place.`}
      />
    );
  }
  return <Notice icon={icon} title={title} description="Loading…" />;
};
