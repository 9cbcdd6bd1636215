import {FC, Fragment} from 'react';
import {Divider} from 'react-native-paper';

import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {CountComparison} from 'domain/backup/backupPreview';

const LABEL_STYLE = {flex: 2};
const COUNT_STYLE = {flex: 1};

interface CountTableProps {
  counts: CountComparison[];
}

export const CountTable: FC<CountTableProps> = ({counts}) => (
  <Column gap={4} style={{paddingBottom: 4}}>
    <Row aria-hidden gap={8}>
      <Column style={LABEL_STYLE} />
      {['Now', 'After'].map(title => (
        <Text key={title} variant="footnote" weight="bold" color="textSecondary" align="right" style={COUNT_STYLE}>
          {title}
        </Text>
      ))}
    </Row>
    {counts.map(({label, deviceCount, backupCount}) => (
      <Fragment key={label}>
        <Divider />
        <Row accessible aria-label={`${label}: ${deviceCount} now, ${backupCount} after restoring`} gap={8}>
          <Text style={LABEL_STYLE}>{label}</Text>
          <Text color="textSecondary" align="right" style={COUNT_STYLE}>
            {deviceCount}
          </Text>
          <Text weight="bold" align="right" style={COUNT_STYLE}>
            {backupCount}
          </Text>
        </Row>
      </Fragment>
    ))}
  </Column>
);
