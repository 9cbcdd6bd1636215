import {FC} from 'react';

import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {ReadingText} from 'domain/stations/readingText';
import {useFontScale} from 'hooks/useFontScale';

const MIN_CELL_WIDTH = 78;

interface ReadingGridProps {
  readings: ReadingText[];
}

/** Three columns, or fewer when the text is large. */
export const ReadingGrid: FC<ReadingGridProps> = ({readings}) => {
  const minWidth = MIN_CELL_WIDTH * useFontScale();
  return (
    <Row align="flex-start" wrap style={{columnGap: 8, rowGap: 12}}>
      {readings.map(({label, valueText, unitText}) => (
        <Column key={label} accessible aria-label={`${label} ${valueText}${unitText}`} style={{flexBasis: '30%', flexGrow: 1, minWidth}}>
          <Text variant="footnote" color="textSecondary">
            {label}
          </Text>
          <Text variant="title">
            {valueText}
            <Text variant="label" color="textSecondary" style={{lineHeight: undefined}}>
              {unitText}
            </Text>
          </Text>
        </Column>
      ))}
    </Row>
  );
};
