import {FC, useCallback, useState} from 'react';

import {Banner} from 'components/content/Banner';
import {Button} from 'components/content/Button';
import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {Column} from 'components/core/Stack';
import {SwitchRow} from 'components/form/SwitchRow';
import {Failure} from 'services/ServiceError';
import {useExportBackupMutation} from 'store/backup/backupApi';

export const ExportSection: FC = () => {
  // Not a setting, so that each export with keys is a deliberate choice.
  const [includesStationKeys, setIncludesStationKeys] = useState(false);
  const [exportBackup, {error, isLoading}] = useExportBackupMutation();
  const failure = error as Failure | undefined;
  const handleExport = useCallback(() => exportBackup({includesStationKeys}), [exportBackup, includesStationKeys]);

  return (
    <ListGroup title="Export" footer="Save the file somewhere other than this phone, such as your cloud storage.">
      <ListRow
        icon="file-document-outline"
        title="Everything in one file"
        description="Places, dashboards, photos, activity limits, alerts, stations and settings"
      />
      <SwitchRow
        icon="key-outline"
        title="Include station keys"
        description="The file isn't encrypted. Anyone who gets it could use your keys."
        value={includesStationKeys}
        onChange={setIncludesStationKeys}
      />
      <Column gap={12} padding={16}>
        {failure?.kind === 'invalidRequest' && (
          <Banner icon="alert-circle-outline" title="Too large" description={`${failure.message} Remove some photos and try again.`} />
        )}
        <Button icon="export-variant" label="Export a backup" isBusy={isLoading} onPress={handleExport} />
      </Column>
    </ListGroup>
  );
};
