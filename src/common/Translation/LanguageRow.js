import {useState} from 'react';
import {ScrollView} from 'react-native';
import {languageName, LANGUAGES} from 'engine/translation/languages';
import strings from 'localization';
import {Icon} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Sheet} from '../Sheet/Sheet';

/** A row that shows the translation language and opens the list to change it. */
export const LanguageRow = ({value, onChange}) => {
  const [open, setOpen] = useState(false);
  const title = strings.translation.language;
  return (
    <>
      <Row
        icon="translate"
        title={title}
        detail={languageName(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet tall title={title} onClose={() => setOpen(false)}>
          <ScrollView role="radiogroup" aria-label={title}>
            {LANGUAGES.map(({code, name, nativeName}) => (
              <Row
                key={code}
                role="radio"
                aria-checked={code === value}
                title={nativeName}
                detail={name !== nativeName && name}
                end={code === value && <Icon name="check" tone="accent" />}
                onPress={() => {
                  onChange(code);
                  setOpen(false);
                }}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
};
