import {FC} from 'react';

import {Banner} from 'components/content/Banner';
import {LAYER_DEFINITIONS} from 'components/map/layerDefinitions';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {TimelineResult} from 'hooks/useTimeline';

interface LayerBannerProps {
  result: TimelineResult;
  hasFailedTiles: boolean;
  timezone: string;
}

/** Says why the layer on screen is old or incomplete. Renders nothing when it is neither. */
export const LayerBanner: FC<LayerBannerProps> = ({result: {timeline, failure, refresh}, hasFailedTiles, timezone}) => {
  const isOnline = useIsOnline();
  const {formatTime} = useTimeFormatter(timezone);
  const retryProps = {icon: 'cloud-off-outline', actionLabel: 'Retry', onAction: refresh} as const;

  if (!timeline || timeline.steps.length === 0) {
    return null;
  }
  if (failure || !isOnline) {
    return (
      <Banner
        {...retryProps}
        title={`Updated ${formatTime(timeline.fetchedAt)}`}
        description={isOnline ? "Couldn't refresh" : "You're offline"}
      />
    );
  }
  if (hasFailedTiles) {
    return <Banner {...retryProps} title="Partly loaded" description="Dotted areas are missing" />;
  }
  if (timeline.isDelayed) {
    return (
      <Banner
        icon="clock-alert-outline"
        title={`${LAYER_DEFINITIONS[timeline.layerId].title} is delayed`}
        description="The newest data is missing"
      />
    );
  }
  return null;
};
