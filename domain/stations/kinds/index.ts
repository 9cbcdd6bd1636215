import {ECOWITT_CLOUD} from 'domain/stations/kinds/ecowittCloud';
import {LOCAL_GATEWAY} from 'domain/stations/kinds/localGateway';
import {ConnectionField, StationKindDefinition} from 'domain/stations/kinds/StationKindDefinition';
import {WEATHER_UNDERGROUND} from 'domain/stations/kinds/weatherUnderground';
import {stationKeysSchema, StationKind} from 'domain/stations/station';

export const STATION_KIND_DEFINITIONS: Record<StationKind, StationKindDefinition> = {
  local: LOCAL_GATEWAY,
  cloud: ECOWITT_CLOUD,
  network: WEATHER_UNDERGROUND,
};

export const isKeyField = ({name}: ConnectionField): boolean => name in stationKeysSchema.shape;

export const requiresKeys = (kind: StationKind): boolean => STATION_KIND_DEFINITIONS[kind].fields.some(isKeyField);
