import {FC} from 'react';

import {Banner} from 'components/content/Banner';
import {RequestStatus} from 'components/content/RequestStatus';
import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {Hazard} from 'domain/hazards/hazard';
import {Failure} from 'services/ServiceError';
import {useGetHazardQuery} from 'store/hazardsApi';

interface IssuerTextProps {
  hazard: Hazard;
}

/** The issuer's description and instructions, which it requests if `hazard` is a summary. */
export const IssuerText: FC<IssuerTextProps> = ({hazard}) => {
  const {currentData, error, isFetching, refetch} = useGetHazardQuery(hazard.id, {skip: !hazard.isSummary});
  const failure = error as Failure | undefined;
  const {description, instruction, isSummary} = currentData ?? hazard;

  if (failure?.kind === 'notFound') {
    return <Banner icon="update" title="Out of date" description="The issuer has updated or ended this" />;
  }
  if (isSummary) {
    return <RequestStatus isLoading={isFetching} failure={failure} failureTitle="Details unavailable" onRetry={refetch} />;
  }
  if (!description && !instruction) {
    return null;
  }
  return (
    <Column background="surfaceVariant" radius="control" padding={12} gap={12}>
      {description ? <Text variant="label">{description}</Text> : null}
      {instruction ? (
        <Column>
          <Text role="heading" variant="label" weight="black">
            What to do
          </Text>
          <Text variant="label">{instruction}</Text>
        </Column>
      ) : null}
    </Column>
  );
};
