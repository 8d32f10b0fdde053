import strings from 'localization';
import {Button} from '../Button/Button';
import {Sheet} from '../Sheet/Sheet';
import {Text} from '../Text/Text';

/** Guards a step that cannot be undone. Shown while it is mounted. */
export const ConfirmDialog = ({title, text, confirm, onConfirm, onCancel}) => (
  <Sheet title={title} onClose={onCancel}>
    <Text tone="muted">{text}</Text>
    <Button kind="danger" title={confirm} onPress={onConfirm} />
    <Button kind="plain" title={strings.common.cancel} onPress={onCancel} />
  </Sheet>
);
