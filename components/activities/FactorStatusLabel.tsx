import {FC} from 'react';

import {Icon, IconName} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {FactorStatus} from 'domain/activities/factors';
import {FACTOR_STATUS_LABELS} from 'domain/activities/factorText';
import {ColorToken} from 'theme/colors';

const STATUS_STYLES: Record<FactorStatus, {name: IconName; color: ColorToken}> = {
  pass: {name: 'check-circle', color: 'statusPass'},
  limit: {name: 'alert', color: 'statusLimit'},
  fail: {name: 'close-box', color: 'statusFail'},
  unavailable: {name: 'help-circle-outline', color: 'textSecondary'},
};

interface FactorStatusProps {
  status: FactorStatus;
}

export const FactorStatusIcon: FC<FactorStatusProps> = ({status}) => <Icon {...STATUS_STYLES[status]} size={18} />;

export const FactorStatusLabel: FC<FactorStatusProps> = ({status}) => (
  <Row gap={4} style={{minWidth: 54}}>
    <FactorStatusIcon status={status} />
    <Text variant="footnote" weight="bold" color={STATUS_STYLES[status].color}>
      {FACTOR_STATUS_LABELS[status]}
    </Text>
  </Row>
);
