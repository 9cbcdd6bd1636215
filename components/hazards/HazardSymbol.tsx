import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {FC} from 'react';
import Svg, {Path} from 'react-native-svg';

import {Column} from 'components/core/Stack';
import {HAZARD_KIND_DEFINITIONS} from 'components/hazards/hazardKindDefinitions';
import {Hazard} from 'domain/hazards/hazard';
import {HAZARD_GLYPH_SIZE, HAZARD_SHAPE_SIZE, HAZARD_SHAPES, ON_SEVERITY_COLOR, SEVERITY_FILL_COLORS} from 'theme/hazardSymbols';

type HazardSymbolProps = Pick<Hazard, 'kind' | 'severity'>;

/** The hazard's marker as the map draws it. Put the words for its kind and severity beside it. */
export const HazardSymbol: FC<HazardSymbolProps> = ({kind, severity}) => (
  <Column aria-hidden align="center">
    <Svg width={HAZARD_SHAPE_SIZE} height={HAZARD_SHAPE_SIZE}>
      <Path d={HAZARD_SHAPES[kind].path} fill={SEVERITY_FILL_COLORS[severity]} />
    </Svg>
    <MaterialCommunityIcons
      name={HAZARD_KIND_DEFINITIONS[kind].icon}
      size={HAZARD_GLYPH_SIZE}
      color={ON_SEVERITY_COLOR}
      style={{position: 'absolute', top: HAZARD_SHAPES[kind].glyphCenterY - HAZARD_GLYPH_SIZE / 2}}
    />
  </Column>
);
