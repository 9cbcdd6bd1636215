import BottomSheet, {BottomSheetBackdrop, BottomSheetBackdropProps, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {FC, PropsWithChildren, ReactNode, useCallback} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AccessoryRow} from 'components/content/AccessoryRow';
import {IconButton} from 'components/content/IconButton';
import {Column, Row} from 'components/core/Stack';
import {BackButtonHandler} from 'components/navigation/BackButtonHandler';
import {Text} from 'components/text/Text';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** Sits before the title. */
  leading?: ReactNode;
  /** Sits between the title and the close button. */
  trailing?: ReactNode;
  /** The greatest height, as a fraction of the window's. */
  maxHeightFraction?: number;
  backdropOpacity?: number;
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal outside the navigator, so they cannot call
 * `useNavigation`: pass them callbacks.
 */
export const Sheet: FC<SheetProps> = ({
  title,
  overline,
  leading,
  trailing,
  maxHeightFraction = 0.88,
  backdropOpacity = 0.5,
  onClose,
  children,
}) => {
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={backdropOpacity} accessible={false} />
    ),
    [backdropOpacity],
  );

  const headerActions = (
    <Row gap={8} style={{marginLeft: 'auto'}}>
      {trailing}
      <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
    </Row>
  );

  return (
    <Portal>
      <BackButtonHandler onPress={onClose} />
      <View aria-modal style={[StyleSheet.absoluteFill, {pointerEvents: 'box-none'}]} onAccessibilityEscape={onClose}>
        <BottomSheet
          // By default, iOS would read the whole sheet as one element.
          accessible={false}
          enablePanDownToClose
          maxDynamicContentSize={height * maxHeightFraction}
          backdropComponent={renderBackdrop}
          backgroundStyle={{backgroundColor: colors.surface, borderRadius: RADII.sheet}}
          handleIndicatorStyle={{backgroundColor: colors.outline}}
          onClose={onClose}>
          <BottomSheetScrollView>
            <Column
              gap={12}
              paddingHorizontal={16}
              style={{marginLeft: insets.left, marginRight: insets.right, paddingBottom: insets.bottom + 16}}>
              <AccessoryRow gap={8} leading={leading} trailing={headerActions}>
                {overline !== undefined && (
                  <Text variant="footnote" color="textSecondary">
                    {overline}
                  </Text>
                )}
                <Text role="heading" variant="title">
                  {title}
                </Text>
              </AccessoryRow>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
};
