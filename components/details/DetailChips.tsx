import {FC} from 'react';

import {DETAIL_OPTIONS} from 'components/details/detailOptions';
import {ChipRow} from 'components/form/ChipRow';
import {SingleSelectProps} from 'components/form/RadioTarget';
import {useScaledWindowWidth} from 'components/text/useTextLayout';
import {DetailVariable} from 'domain/detailVariable';

const MIN_SINGLE_ROW_WINDOW_WIDTH = 360;
const SINGLE_ROW_CHIP_WIDTH = 51;
/** Wide enough that the last chip is not left alone on its row. */
const WRAPPED_CHIP_WIDTH = 70;

export const DetailChips: FC<Pick<SingleSelectProps<DetailVariable>, 'value' | 'onChange'>> = props => {
  const fitsSingleRow = useScaledWindowWidth() >= MIN_SINGLE_ROW_WINDOW_WIDTH;
  return (
    <ChipRow
      label="Weather detail"
      options={DETAIL_OPTIONS}
      minChipWidth={fitsSingleRow ? SINGLE_ROW_CHIP_WIDTH : WRAPPED_CHIP_WIDTH}
      {...props}
    />
  );
};
