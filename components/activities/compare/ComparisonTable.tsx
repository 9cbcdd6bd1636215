import {FC, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Divider} from 'react-native-paper';

import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useFontScale} from 'hooks/useFontScale';
import {useLayoutWidth} from 'hooks/useLayoutWidth';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

const LABEL_WIDTH = 73;
const MIN_COLUMN_WIDTH = 63;

export interface ComparisonRow {
  label: string;
  cells: ReactNode[];
}

interface ComparisonTableProps {
  rows: ComparisonRow[];
  /** -1 for none. */
  outlinedColumnIndex: number;
}

/** Fills its width, and scrolls sideways when large text needs more. */
export const ComparisonTable: FC<ComparisonTableProps> = ({rows, outlinedColumnIndex}) => {
  const {colors} = useTheme();
  const fontScale = useFontScale();
  const {width, onLayout} = useLayoutWidth();
  const labelWidth = LABEL_WIDTH * fontScale;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * fontScale, (width - labelWidth) / (rows[0]?.cells.length ?? 1));

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} onLayout={onLayout}>
      <Column>
        {rows.map(({label, cells}, rowIndex) => (
          <Column key={label}>
            {rowIndex > 0 && <Divider />}
            <Row paddingVertical={8}>
              <Text variant="caption" color="textSecondary" style={{width: labelWidth}}>
                {label}
              </Text>
              {cells.map((cell, columnIndex) => (
                <Column
                  key={columnIndex}
                  align="center"
                  paddingHorizontal={2}
                  style={{width: columnWidth, alignSelf: rowIndex === 0 ? 'flex-start' : 'center'}}>
                  {cell}
                </Column>
              ))}
            </Row>
          </Column>
        ))}
        {outlinedColumnIndex >= 0 && (
          <View
            style={{
              position: 'absolute',
              top: 0,
              bottom: 0,
              left: labelWidth + outlinedColumnIndex * columnWidth,
              width: columnWidth,
              borderWidth: 1.5,
              borderRadius: RADII.control,
              borderColor: colors.statusPass,
              pointerEvents: 'none',
            }}
          />
        )}
      </Column>
    </ScrollView>
  );
};
