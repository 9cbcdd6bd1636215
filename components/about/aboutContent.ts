import {ListRowProps} from 'components/content/ListRow';

export const DISCLAIMER_TEXT =
  'Forecasts, scores and alerts in Clearspell are planning aids, not safety advice. They can be wrong, late or missing. Check official warnings and local conditions before you go out, and the local rules before you fly a drone.';

/** Keep in step with docs/privacy.md. */
export const PRIVACY_ROWS: ListRowProps[] = [
  {
    icon: 'map-marker-outline',
    title: 'Weather and maps',
    description:
      "Clearspell's server gets each place's position, rounded to about 1 km, its height, and the map area you look at. It keeps no record of them.",
  },
  {icon: 'magnify', title: 'Search', description: 'The server gets the text you search for, and keeps no record of it.'},
  {
    icon: 'bell-outline',
    title: 'Alerts, if you turn them on',
    description:
      "The server stores the place's rounded position, your alert choices and your language under a random code, until you turn them off.",
  },
  {
    icon: 'access-point',
    title: 'Your weather station, if you add one',
    description: "Your phone talks directly to the station, Ecowitt or Weather Underground. Your keys never reach Clearspell's server.",
  },
  {
    icon: 'chart-box-outline',
    title: 'Anonymous usage, unless you turn it off',
    description: 'The server gets only the name of an event, such as "map viewed", and adds it to a daily total.',
  },
];

export interface DataCredit {
  title: string;
  description: string;
  url: string;
}

export const DATA_CREDITS: Record<string, DataCredit[]> = {
  'Forecast data': [
    {title: 'NOAA', description: 'GFS and GFS-Wave models', url: 'https://www.emc.ncep.noaa.gov'},
    {title: 'ECMWF', description: 'IFS open data, CC BY 4.0', url: 'https://www.ecmwf.int'},
    {title: 'Deutscher Wetterdienst', description: 'ICON model, radar and warnings, CC BY 4.0', url: 'https://www.dwd.de'},
  ],
  'Radar and lightning data': [
    {title: 'NOAA', description: 'MRMS radar and GOES lightning mapper', url: 'https://www.noaa.gov'},
    {title: 'EUMETNET', description: 'OPERA radar, CC BY 4.0', url: 'https://www.eumetnet.eu'},
    {title: 'Finnish Meteorological Institute', description: 'Radar and lightning, CC BY 4.0', url: 'https://en.ilmatieteenlaitos.fi'},
    {title: 'Italian Civil Protection Department', description: 'Radar, CC BY-SA 4.0', url: 'https://www.protezionecivile.gov.it'},
    {title: 'Danish Meteorological Institute', description: 'Lightning, CC BY 4.0', url: 'https://www.dmi.dk'},
  ],
  'Alert and hazard data': [
    {title: 'US National Weather Service', description: 'Warnings', url: 'https://www.weather.gov'},
    {title: 'MeteoAlarm (EUMETNET)', description: "Warnings from Europe's national weather services", url: 'https://meteoalarm.org'},
    {
      title: 'Eurostat',
      description: 'Outlines of European warning regions, © EuroGeographics',
      url: 'https://ec.europa.eu/eurostat/web/gisco',
    },
    {title: 'Alert Ready', description: 'Warnings from Environment and Climate Change Canada', url: 'https://www.alertready.ca'},
    {title: 'Other national weather services', description: 'Warnings, each shown with its issuer', url: 'https://severeweather.wmo.int'},
    {title: 'GDACS', description: 'Storms, floods and other disasters', url: 'https://www.gdacs.org'},
    {title: 'US Geological Survey', description: 'Earthquakes', url: 'https://earthquake.usgs.gov'},
    {title: 'NASA FIRMS', description: 'Fires seen by satellite', url: 'https://firms.modaps.eosdis.nasa.gov'},
  ],
  'Station data': [
    {title: 'Ecowitt', description: 'Readings from your station', url: 'https://www.ecowitt.net'},
    {title: 'Weather Underground', description: 'Readings from its station network', url: 'https://www.wunderground.com'},
  ],
  'Places, map and sky': [
    {title: 'GeoNames', description: 'Place names, CC BY 4.0', url: 'https://www.geonames.org'},
    {title: '© OpenStreetMap contributors', description: 'Time zone boundaries, ODbL', url: 'https://www.openstreetmap.org/copyright'},
    {title: 'Natural Earth', description: 'Base map', url: 'https://www.naturalearthdata.com'},
    {title: 'Leaflet', description: 'Map display', url: 'https://leafletjs.com'},
    {title: 'Astronomy Engine', description: 'Sun and moon positions', url: 'https://github.com/cosinekitty/astronomy'},
  ],
  Licence: [
    {
      title: 'Creative Commons Attribution 4.0',
      description:
        'Clearspell modifies this data: it resamples it and derives values such as rain chance, UV and nowcasts. Which sources are used depends on the server and the place. None of them endorses Clearspell.',
      url: 'https://creativecommons.org/licenses/by/4.0/',
    },
    {title: 'ical.js', description: 'Calendar files, MPL 2.0', url: 'https://github.com/kewisch/ical.js'},
  ],
};
