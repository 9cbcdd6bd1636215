import {ActivityPlan} from 'domain/activities/plan';
import {PlanSelection} from 'domain/activities/planSelection';
import {AlternativeForecast} from 'domain/activities/providerAgreement';

export interface PlanViewProps {
  plan: ActivityPlan;
  alternatives: AlternativeForecast[];
  /** Opens the factor sheet. */
  onSelect: (selection: PlanSelection) => void;
}
