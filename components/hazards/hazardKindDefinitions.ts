import {IconName} from 'components/core/Icon';
import {HazardKind} from 'domain/hazards/hazard';

interface HazardKindDefinition {
  name: string;
  pluralName: string;
  icon: IconName;
}

export const HAZARD_KIND_DEFINITIONS: Record<HazardKind, HazardKindDefinition> = {
  storm: {name: 'Storm', pluralName: 'Storms', icon: 'weather-hurricane'},
  alert: {name: 'Official alert', pluralName: 'Alerts', icon: 'exclamation-thick'},
  fire: {name: 'Fire', pluralName: 'Fires', icon: 'fire'},
  flood: {name: 'Flood', pluralName: 'Floods', icon: 'waves'},
  earthquake: {name: 'Earthquake', pluralName: 'Earthquakes', icon: 'pulse'},
};
