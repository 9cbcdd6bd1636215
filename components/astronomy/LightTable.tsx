import {FC, Fragment, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';

import {LabelledValue} from 'components/astronomy/LabelledValue';
import {Swatch} from 'components/content/Swatch';
import {Column, Row} from 'components/core/Stack';
import {Text, TextProps} from 'components/text/Text';
import {useIsLargeTextLayout} from 'components/text/useTextLayout';
import {EventFormatter} from 'domain/astronomy/astronomyText';
import {LightBand, SunEvents} from 'domain/astronomy/sunEvents';
import {useFontScale} from 'hooks/useFontScale';
import {SKY_LIGHT_COLORS} from 'theme/astronomyColors';
import {FontWeight} from 'theme/typography';

const NAME_WIDTH = 106;
const PERIODS_WIDTH = 180;

const BAND_ROWS: {band: LightBand; name: string; weight: FontWeight}[] = [
  {band: 'golden', name: 'Golden hour', weight: 'bold'},
  {band: 'blue', name: 'Blue hour', weight: 'bold'},
  {band: 'civil', name: 'Civil', weight: 'regular'},
  {band: 'nautical', name: 'Nautical', weight: 'regular'},
  {band: 'astronomical', name: 'Astronomical', weight: 'regular'},
];

interface LightRowProps extends PropsWithChildren, Pick<TextProps, 'variant' | 'weight' | 'color'> {
  name: string;
  morning: string;
  evening: string;
}

const LightRow: FC<LightRowProps> = ({name, morning, evening, children, ...textProps}) => {
  const fontScale = useFontScale();
  return (
    <Row wrap>
      <Row gap={8} style={{width: NAME_WIDTH * fontScale}}>
        {children}
        <Text {...textProps}>{name}</Text>
      </Row>
      <Row gap={4} style={{flexGrow: 1, flexShrink: 1, flexBasis: PERIODS_WIDTH * fontScale}}>
        <Text {...textProps} align="right" style={{flex: 1}}>
          {morning}
        </Text>
        <Text {...textProps} align="right" style={{flex: 1}}>
          {evening}
        </Text>
      </Row>
    </Row>
  );
};

type LightTableProps = Pick<SunEvents, 'lightPeriods'> & Pick<EventFormatter, 'formatPeriod'>;

/** Replaces the columns with large text, where two wrapped periods side by side would read as one range. */
const LightList: FC<LightTableProps> = ({lightPeriods, formatPeriod}) =>
  BAND_ROWS.map(({band, name}) => (
    <Fragment key={band}>
      <Divider />
      <Row gap={8}>
        <Swatch color={SKY_LIGHT_COLORS[band]} />
        <Text role="heading" variant="label" weight="bold">
          {name}
        </Text>
      </Row>
      <LabelledValue label="Morning" value={formatPeriod(lightPeriods[band].morning)} variant="label" weight="regular" />
      <LabelledValue label="Evening" value={formatPeriod(lightPeriods[band].evening)} variant="label" weight="regular" />
    </Fragment>
  ));

const LightColumns: FC<LightTableProps> = ({lightPeriods, formatPeriod}) => (
  <Column gap={8}>
    <LightRow name="Light and twilight" morning="Morning" evening="Evening" variant="footnote" color="textSecondary" />
    {BAND_ROWS.map(({band, name, weight}) => {
      const morning = formatPeriod(lightPeriods[band].morning);
      const evening = formatPeriod(lightPeriods[band].evening);
      return (
        <Fragment key={band}>
          <Divider />
          <View accessible aria-label={`${name}: morning ${morning}, evening ${evening}`}>
            <LightRow name={name} morning={morning} evening={evening} variant="label" weight={weight}>
              <Swatch color={SKY_LIGHT_COLORS[band]} />
            </LightRow>
          </View>
        </Fragment>
      );
    })}
  </Column>
);

export const LightTable: FC<LightTableProps> = props => (useIsLargeTextLayout() ? <LightList {...props} /> : <LightColumns {...props} />);
