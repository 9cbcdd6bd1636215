import {FC, useCallback} from 'react';

import {ExportSection} from 'components/backup/ExportSection';
import {RestoreButton} from 'components/backup/RestoreButton';
import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {Column} from 'components/core/Stack';
import {RootScreenProps} from 'routes';

export const BackupScreen: FC<RootScreenProps<'backup'>> = ({navigation}) => {
  // A reset mounts the tabs again, so that none keeps state or route parameters from the replaced data.
  const handleRestored = useCallback(() => navigation.reset({routes: [{name: 'tabs'}]}), [navigation]);

  return (
    <Screen>
      <ScreenHeader title="Backup" />
      <ScreenScrollView>
        <ExportSection />
        <ListGroup title="Import">
          <ListRow
            icon="file-replace-outline"
            title="Replace what is on this phone"
            description="You see what the file holds before anything changes"
          />
          <Column gap={12} padding={16}>
            <RestoreButton variant="secondary" onRestored={handleRestored} />
          </Column>
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
};
