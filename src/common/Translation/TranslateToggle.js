import {useDispatch, useSelector} from 'react-redux';
import strings from 'localization';
import {translationToggled} from 'store/settings/slice';
import {overlay, useColors} from 'theme';
import {IconButton} from '../Button/Button';

export const TranslateToggle = ({overCamera}) => {
  const dispatch = useDispatch();
  const colors = useColors();
  const on = useSelector(state => state.settings.translateOn);
  const [offGround, offColor] = overCamera
    ? [overlay.glass, overlay.text]
    : [colors.card, colors.text];
  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={strings.translation.toggle}
      icon={on ? 'translate' : 'translate-off'}
      color={on ? colors.onAccent : offColor}
      style={{backgroundColor: on ? colors.accent : offGround}}
      onPress={() => dispatch(translationToggled())}
    />
  );
};
