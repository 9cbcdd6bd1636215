import {FC, PropsWithChildren} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';

import {Button} from 'components/content/Button';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';

/** Taller content scrolls, so that the buttons stay on screen with large text. */
const MAX_CONTENT_HEIGHT_FRACTION = 0.5;

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  description?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Keeps the dialog above the keyboard, and keeps a tap outside it from discarding the text. */
  hasTextInput?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** A dialog that is open while it is mounted. */
export const ConfirmDialog: FC<ConfirmDialogProps> = ({
  title,
  description,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  hasTextInput = false,
  onConfirm,
  onCancel,
  children,
}) => {
  const {height} = useWindowDimensions();
  return (
    <Portal>
      <Dialog
        visible
        dismissable={!hasTextInput}
        dismissableBackButton
        style={hasTextInput && {marginTop: 24, marginBottom: 'auto'}}
        onDismiss={onCancel}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={{maxHeight: height * MAX_CONTENT_HEIGHT_FRACTION}}
          contentContainerStyle={{gap: 12, paddingHorizontal: 24}}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {description !== undefined && <Text color="textSecondary">{description}</Text>}
          {children}
        </ScrollView>
        <Row gap={8} justify="flex-end" padding={16} wrap>
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
          <Button variant={isDestructive ? 'destructive' : 'text'} label={confirmLabel} onPress={onConfirm} />
        </Row>
      </Dialog>
    </Portal>
  );
};
