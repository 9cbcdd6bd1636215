import {FC} from 'react';

import {CountTable} from 'components/backup/CountTable';
import {Banner} from 'components/content/Banner';
import {Button} from 'components/content/Button';
import {Sheet} from 'components/content/Sheet';
import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {BackupPreview} from 'domain/backup/backupPreview';
import {getLocalDate} from 'domain/time/localDate';
import {formatFullDate} from 'domain/time/timeFormatter';
import {useServices} from 'hooks/useServices';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface BackupPreviewSheetProps {
  fileName: string;
  preview: BackupPreview;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export const BackupPreviewSheet: FC<BackupPreviewSheetProps> = ({fileName, preview, onConfirm, onCancel}) => {
  const {exportedAt, replacesData, locationNames, deletedLocationNames, counts, notes} = preview;
  const {timezone} = useServices().regionSettings;
  const {formatTime} = useTimeFormatter(timezone);
  const deletionText = deletedLocationNames.length > 0 ? `Deletes ${deletedLocationNames.join(', ')}. ` : '';

  return (
    <Sheet overline={fileName} title="Restore this backup?" onClose={onCancel}>
      <Column gap={2}>
        <Text weight="bold" numberOfLines={4}>
          {locationNames.join(' · ')}
        </Text>
        <Text
          variant="footnote"
          color="textSecondary">{`Made ${formatFullDate(getLocalDate(exportedAt, timezone))}, ${formatTime(exportedAt)}`}</Text>
      </Column>
      <CountTable counts={counts} />
      {notes.map((note, index) => (
        <Row key={index} gap={8} align="flex-start">
          <Icon name="information-outline" size={18} color="textSecondary" />
          <Text variant="footnote" color="textSecondary">
            {note}
          </Text>
        </Row>
      ))}
      {replacesData && (
        <Banner icon="alert-outline" title="Replaces your data and settings" description={`${deletionText}This can't be undone.`} />
      )}
      <Button label={replacesData ? 'Replace my data' : 'Restore'} onPress={onConfirm} />
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </Sheet>
  );
};
