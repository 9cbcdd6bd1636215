import {range} from 'es-toolkit';
import {FC} from 'react';

import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {describeProviderAgreement, ProviderAgreement} from 'domain/activities/providerAgreement';
import {useUnits} from 'hooks/useUnits';

interface AgreementLabelProps {
  agreement: ProviderAgreement;
  /** Shows "1 of 2" instead of a sentence. */
  isCompact?: boolean;
}

export const AgreementLabel: FC<AgreementLabelProps> = ({agreement, isCompact = false}) => {
  const units = useUnits();
  const {comparedCount, disagreements} = agreement;
  const agreeingCount = comparedCount - disagreements.length;
  const color = disagreements.length > 0 ? 'statusLimit' : 'textSecondary';

  return (
    <Row gap={4}>
      <Row>
        {range(comparedCount).map(index => (
          <Icon key={index} name={index < agreeingCount ? 'circle' : 'circle-outline'} size={10} color={color} />
        ))}
      </Row>
      <Text variant="footnote" color={color}>
        {isCompact ? `${agreeingCount} of ${comparedCount}` : describeProviderAgreement(agreement, units)}
      </Text>
    </Row>
  );
};
