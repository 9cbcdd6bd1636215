import {FC} from 'react';
import {ScrollView} from 'react-native';
import {Divider} from 'react-native-paper';

import {IconButton} from 'components/content/IconButton';
import {Column, Row} from 'components/core/Stack';
import {FloatingPanel} from 'components/map/FloatingPanel';
import {HazardCoverageNote} from 'components/map/HazardCoverageNote';
import {LayerStatus} from 'components/map/LayerStatus';
import {LightningLegend, TileLegend} from 'components/map/MapLegend';
import {TimelineScrubber} from 'components/map/TimelineScrubber';
import {Playback} from 'components/map/usePlayback';
import {RainHeadline} from 'components/nowcast/RainHeadline';
import {Text} from 'components/text/Text';
import {Location} from 'domain/location';
import {isPrecipitationLayer, MapLayerId} from 'domain/map/mapLayer';
import {HazardsResult} from 'hooks/useHazards';
import {TimelineResult} from 'hooks/useTimeline';

interface MapPanelProps {
  layerId: MapLayerId;
  location: Location;
  timelineResult: TimelineResult;
  playback: Playback;
  hazardsResult: HazardsResult;
}

/** The next rain, the timeline and the legend. It scrolls when large text makes it too tall. */
export const MapPanel: FC<MapPanelProps> = ({layerId, location, timelineResult, playback, hazardsResult}) => {
  const {timeline} = timelineResult;
  const {step, isPlaying, togglePlayback, selectTime} = playback;

  return (
    <FloatingPanel>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{gap: 8, paddingHorizontal: 16, paddingVertical: 12}}>
        {isPrecipitationLayer(layerId) && <RainHeadline location={location} />}
        {timeline && step ? (
          <>
            <Row gap={12}>
              <IconButton
                icon={isPlaying ? 'pause' : 'play'}
                label={isPlaying ? 'Pause' : 'Play'}
                color="onPrimary"
                background="primary"
                onPress={togglePlayback}
              />
              <Column flex={1}>
                <TimelineScrubber timeline={timeline} step={step} timezone={location.timezone} onSelectTime={selectTime} />
              </Column>
            </Row>
            <Divider />
            {step.frame ? <TileLegend layerId={layerId} legend={step.frame.legend} /> : <LightningLegend />}
          </>
        ) : (
          <LayerStatus layerId={layerId} result={timelineResult} />
        )}
        <HazardCoverageNote result={hazardsResult} />
        <Divider />
        <Row justify="space-between" wrap style={{columnGap: 12}}>
          <Text variant="caption" color="textSecondary">
            Planning aid, not safety advice
          </Text>
          {step?.frame && (
            <Text variant="caption" color="textSecondary">
              {step.frame.attribution}
            </Text>
          )}
        </Row>
      </ScrollView>
    </FloatingPanel>
  );
};
