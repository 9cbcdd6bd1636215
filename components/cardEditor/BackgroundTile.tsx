import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {FC, ReactElement} from 'react';

import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Option, RadioTarget} from 'components/form/RadioTarget';
import {CelestialBody, Landscape} from 'components/scenes/shapes';
import {Text} from 'components/text/Text';
import {Dashboard} from 'domain/dashboard';
import {useTheme} from 'hooks/useTheme';
import {CLEAR_PALETTES} from 'theme/sceneColors';

const THUMBNAIL_HEIGHT = 56;

const renderThumbnail = (background: Dashboard['background'], photoUri: string | null): ReactElement => {
  switch (background) {
    case 'scene':
      return (
        <LinearGradient colors={[CLEAR_PALETTES.day.skyTop, CLEAR_PALETTES.day.horizon]} style={{flex: 1}}>
          <Column flex={1} align="flex-end" justify="flex-end" paddingHorizontal={12}>
            <CelestialBody size={32} />
          </Column>
          <Landscape palette={CLEAR_PALETTES.day} height={20} />
        </LinearGradient>
      );
    case 'photo':
      return photoUri === null ? (
        <Column flex={1} align="center" justify="center">
          <Icon name="image-plus-outline" color="textSecondary" />
        </Column>
      ) : (
        <Image source={photoUri} contentFit="cover" cachePolicy="none" style={{flex: 1}} />
      );
    case 'plain':
      return (
        <Column flex={1} gap={4} padding={8} background="divider">
          <Column flex={1} background="surface" radius="cell" />
          <Column flex={1} background="surface" radius="cell" />
        </Column>
      );
  }
};

interface BackgroundTileProps {
  option: Option<Dashboard['background']>;
  photoUri: string | null;
  isSelected: boolean;
  onSelect: (background: Dashboard['background']) => unknown;
}

export const BackgroundTile: FC<BackgroundTileProps> = ({option, photoUri, isSelected, onSelect}) => {
  const {colors} = useTheme();

  return (
    <RadioTarget option={option} isSelected={isSelected} onSelect={onSelect} style={{flex: 1, gap: 2}}>
      <Column radius="card" padding={2} style={{borderWidth: 2, borderColor: isSelected ? colors.primary : 'transparent'}}>
        <Column background="surfaceVariant" radius="control" style={{height: THUMBNAIL_HEIGHT, overflow: 'hidden'}}>
          {renderThumbnail(option.value, photoUri)}
        </Column>
      </Column>
      <Row gap={2} justify="center">
        {isSelected && <Icon name="check-bold" size={14} color="primary" />}
        <Text variant="footnote" weight="bold" color={isSelected ? 'primary' : 'textSecondary'} align="center">
          {option.label}
        </Text>
      </Row>
    </RadioTarget>
  );
};
