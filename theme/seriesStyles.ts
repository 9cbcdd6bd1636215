import {SeriesAppearance} from 'domain/charts/chartSeries';
import {ColorToken} from 'theme/colors';

/** Each colour also meets the contrast of text, because it is used for the label of its series. */
export const SERIES_STYLES: Record<SeriesAppearance, {color: ColorToken; dashArray?: number[]}> = {
  area: {color: 'primary'},
  solid: {color: 'primary'},
  dashed: {color: 'chartSecondary', dashArray: [5, 5]},
  dashDot: {color: 'text', dashArray: [8, 5, 0.1, 5]},
  longDash: {color: 'statusPass', dashArray: [9, 5]},
  observed: {color: 'chartSecondary', dashArray: [0.1, 4.5]},
  bars: {color: 'primary'},
};
