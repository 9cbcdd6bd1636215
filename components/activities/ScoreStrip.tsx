import {FC, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {describeScore, MIN_WINDOW_SCORE} from 'domain/activities/scoreBand';
import {MISSING_VALUE_TEXT} from 'domain/units';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';
import {DIMMED_FILL_OPACITY, getScoreColors} from 'theme/scoreColors';

export const CELL_WIDTH = 36;
export const CELL_HEIGHT = 44;
const CELL_STYLE = {width: CELL_WIDTH, minWidth: CELL_WIDTH, height: CELL_HEIGHT, justifyContent: 'center'} as const;
const OUTLINE_STYLES = {window: {color: 'text', width: 1.5}, selection: {color: 'primary', width: 2.5}} as const;

export interface ScoreCell {
  /** Names the hour for screen readers. */
  label: string;
  score: number | null;
  /** For an hour that has ended or is outside the activity's availability. */
  isDimmed?: boolean;
}

export interface CellRange {
  startIndex: number;
  cellCount: number;
}

interface CellLabelProps {
  cell: ScoreCell;
  index: number;
  onPress?: (index: number) => void;
}

const CellLabel: FC<CellLabelProps> = ({cell: {label, score, isDimmed = false}, index, onPress}) => {
  const theme = useTheme();
  const handlePress = useCallback(() => onPress?.(index), [onPress, index]);
  const isFilled = score !== null && !isDimmed;
  const accessibilityLabel = `${label}, ${describeScore(score)}`;
  const text = (
    <Text
      variant="label"
      weight={isFilled && score >= MIN_WINDOW_SCORE ? 'black' : 'regular'}
      align="center"
      maxFontSizeMultiplier={1.2}
      style={{color: isFilled ? getScoreColors(score, theme).label : theme.colors.textSecondary}}>
      {score ?? MISSING_VALUE_TEXT}
    </Text>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={handlePress} style={CELL_STYLE}>
      {text}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={CELL_STYLE}>
      {text}
    </View>
  );
};

interface ScoreStripProps {
  /** `null` leaves a column empty. */
  cells: (ScoreCell | null)[];
  outlines?: CellRange[];
  outlineKind?: keyof typeof OUTLINE_STYLES;
  onCellPress?: (index: number) => void;
}

/** A row of hourly scores, each as a colour and a number. */
export const ScoreStrip: FC<ScoreStripProps> = ({cells, outlines = [], outlineKind = 'window', onCellPress}) => {
  const theme = useTheme();

  return (
    <Row>
      <Svg aria-hidden width={cells.length * CELL_WIDTH} height={CELL_HEIGHT} style={StyleSheet.absoluteFill}>
        {cells.map(
          (cell, index) =>
            typeof cell?.score === 'number' && (
              <Rect
                key={index}
                x={index * CELL_WIDTH + 1}
                y={4}
                width={CELL_WIDTH - 2}
                height={CELL_HEIGHT - 8}
                rx={RADII.cell}
                fill={getScoreColors(cell.score, theme).fill}
                fillOpacity={cell.isDimmed ? DIMMED_FILL_OPACITY : 1}
              />
            ),
        )}
      </Svg>
      {outlines.map(({startIndex, cellCount}) => (
        <View
          key={startIndex}
          style={{
            position: 'absolute',
            left: startIndex * CELL_WIDTH - 2,
            width: cellCount * CELL_WIDTH + 4,
            top: 1,
            bottom: 1,
            borderWidth: OUTLINE_STYLES[outlineKind].width,
            borderRadius: RADII.badge,
            borderColor: theme.colors[OUTLINE_STYLES[outlineKind].color],
          }}
        />
      ))}
      {cells.map((cell, index) =>
        cell ? <CellLabel key={index} cell={cell} index={index} onPress={onCellPress} /> : <View key={index} style={CELL_STYLE} />,
      )}
    </Row>
  );
};
