import strings from 'localization';
import {Button} from '../Button/Button';
import {Sheet} from '../Sheet/Sheet';
import {Text} from '../Text/Text';

/** The content of a ConfirmDialog, for a sheet that is already open. */
export const Confirmation = ({text, confirm, onConfirm, onCancel}) => (
  <>
    <Text tone="muted">{text}</Text>
    <Button kind="danger" title={confirm} onPress={onConfirm} />
    <Button kind="plain" title={strings.common.cancel} onPress={onCancel} />
  </>
);

/** Guards a step that cannot be undone. Shown while it is mounted. */
export const ConfirmDialog = ({title, ...question}) => (
  <Sheet title={title} onClose={question.onCancel}>
    <Confirmation {...question} />
  </Sheet>
);
