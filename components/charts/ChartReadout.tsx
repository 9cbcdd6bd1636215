import {FC} from 'react';

import {SeriesSwatch} from 'components/charts/SeriesMarks';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {SeriesReading} from 'domain/charts/chartSeries';
import {useFontScale} from 'hooks/useFontScale';
import {SERIES_STYLES} from 'theme/seriesStyles';

const MIN_READING_WIDTH = 96;

interface ChartReadoutProps {
  readings: SeriesReading[];
}

/** The legend, with each series' value at the cursor. Its layout does not depend on the values, so the plot stays under the finger. */
export const ChartReadout: FC<ChartReadoutProps> = ({readings}) => {
  const fontScale = useFontScale();
  return (
    <Row aria-hidden gap={4} wrap>
      {readings.map(({label, appearance, valueText, unitText}) => (
        <Column key={label} style={{flexGrow: 1, width: MIN_READING_WIDTH * fontScale}}>
          <Text variant="headline" weight="regular" color={SERIES_STYLES[appearance].color} numberOfLines={1}>
            {valueText}
            <Text variant="footnote" color={SERIES_STYLES[appearance].color} style={{lineHeight: undefined}}>
              {unitText}
            </Text>
          </Text>
          <Row gap={4}>
            <SeriesSwatch appearance={appearance} />
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
          </Row>
        </Column>
      ))}
    </Row>
  );
};
