import {useIsFocused} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {CompareView} from 'components/activities/compare/CompareView';
import {FactorSheet} from 'components/activities/FactorSheet';
import {WeekView} from 'components/activities/WeekView';
import {ActivityPlan} from 'domain/activities/plan';
import {PlanSelection, resolveSelection} from 'domain/activities/planSelection';
import {useAlternativeForecasts} from 'hooks/useAlternativeForecasts';

interface PlanExplorerProps {
  plan: ActivityPlan;
  isComparing: boolean;
  selection: PlanSelection | undefined;
  onSelect: (selection: PlanSelection | undefined) => void;
  onEditLimits: () => void;
}

/** The week or the comparison of days, with the factor sheet that both open. */
export const PlanExplorer: FC<PlanExplorerProps> = ({plan, isComparing, selection, onSelect, onEditLimits}) => {
  const alternatives = useAlternativeForecasts(plan.inputs);
  const handleClose = useCallback(() => onSelect(undefined), [onSelect]);
  // The sheet is in a portal above the navigator, so it would cover any other screen.
  const resolvedSelection = useIsFocused() && selection && resolveSelection(selection, plan);

  const viewProps = {plan, alternatives, onSelect};
  return (
    <>
      {isComparing ? <CompareView {...viewProps} /> : <WeekView {...viewProps} onEditLimits={onEditLimits} />}
      {resolvedSelection && <FactorSheet {...viewProps} selection={resolvedSelection} onEditLimits={onEditLimits} onClose={handleClose} />}
    </>
  );
};
