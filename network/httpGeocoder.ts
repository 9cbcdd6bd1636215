import {roundPosition} from 'domain/position';
import {ServerClient} from 'network/serverClient';
import {Geocoder} from 'services/Geocoder';
import {ReverseGeocodeData, SearchLocationsData} from 'types/generated';
import {zReverseGeocodeResponse, zSearchLocationsResponse} from 'types/generated/zod.gen';

export const createHttpGeocoder = (client: ServerClient): Geocoder => ({
  search: text => {
    const params: SearchLocationsData['query'] = {text};
    return client.sendRequest({url: '/geocode', params}, zSearchLocationsResponse);
  },
  reverse: position => {
    const params: ReverseGeocodeData['query'] = roundPosition(position);
    return client.sendRequest({url: '/geocode/reverse', params}, zReverseGeocodeResponse);
  },
});
