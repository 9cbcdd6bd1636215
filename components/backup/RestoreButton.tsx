import {ComponentProps, FC} from 'react';
import {ActivityIndicator, Dialog, Portal} from 'react-native-paper';

import {BackupPreviewSheet} from 'components/backup/BackupPreviewSheet';
import {Button} from 'components/content/Button';
import {ConfirmDialog} from 'components/content/ConfirmDialog';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useBackupImport} from 'hooks/useBackupImport';

/** Blocks all input: saving a dashboard during the import would delete its staged photos as unused. */
const ProgressDialog: FC = () => (
  <Portal>
    <Dialog visible dismissable={false}>
      <Row gap={16} paddingHorizontal={24} style={{paddingBottom: 24}}>
        <ActivityIndicator />
        <Text role="alert">Restoring your backup…</Text>
      </Row>
    </Dialog>
  </Portal>
);

interface RestoreButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  onRestored?: () => void;
}

/** The whole import: the file picker, the preview, the progress and any failure. */
export const RestoreButton: FC<RestoreButtonProps> = ({variant, onRestored}) => {
  const {state, pickFile, confirmImport, cancelImport} = useBackupImport(onRestored);

  return (
    <>
      <Button variant={variant} icon="backup-restore" label="Restore a backup" isBusy={state.status === 'reading'} onPress={pickFile} />
      {state.status === 'previewing' && (
        <BackupPreviewSheet fileName={state.fileName} preview={state.preview} onConfirm={confirmImport} onCancel={cancelImport} />
      )}
      {state.status === 'importing' && <ProgressDialog />}
      {state.status === 'failed' && (
        <ConfirmDialog
          title="Couldn't restore this file"
          description={`${state.cause} Nothing was changed.`}
          confirmLabel="Choose a file"
          cancelLabel="Close"
          onConfirm={pickFile}
          onCancel={cancelImport}
        />
      )}
    </>
  );
};
