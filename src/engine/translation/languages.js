/** The languages that a user can translate into. */
export const LANGUAGES = [
  {code: 'en', name: 'English', nativeName: 'English'},
  {code: 'zh', name: 'Chinese', nativeName: '简体中文'},
  {code: 'zh-Hant', name: 'Chinese (Traditional)', nativeName: '繁體中文'},
  {code: 'fr', name: 'French', nativeName: 'Français'},
  {code: 'de', name: 'German', nativeName: 'Deutsch'},
  {code: 'id', name: 'Indonesian', nativeName: 'Bahasa Indonesia'},
  {code: 'it', name: 'Italian', nativeName: 'Italiano'},
  {code: 'ja', name: 'Japanese', nativeName: '日本語'},
  {code: 'ko', name: 'Korean', nativeName: '한국어'},
  {code: 'pt', name: 'Portuguese', nativeName: 'Português'},
  {code: 'ru', name: 'Russian', nativeName: 'Русский'},
  {code: 'es', name: 'Spanish', nativeName: 'Español'},
  {code: 'th', name: 'Thai', nativeName: 'ไทย'},
  {code: 'tr', name: 'Turkish', nativeName: 'Türkçe'},
  {code: 'vi', name: 'Vietnamese', nativeName: 'Tiếng Việt'},
];

/** A supported language's English name, or undefined for any other. */
export const languageName = code =>
  LANGUAGES.find(language => language.code === code)?.name;

/** Both Chinese scripts share one pack. */
export const packOf = code => code.split('-')[0];

// Older Android versions report Indonesian as "in"; Cantonese is written as Chinese.
const OTHER_CODES = {in: 'id', yue: 'zh'};

/** The supported language for a BCP 47 tag, or English. */
export const supportedLanguageOf = tag => {
  const [first, ...rest] = tag.toLowerCase().split(/[-_]/);
  const code = OTHER_CODES[first] ?? first;
  const traditional =
    !rest.includes('hans') &&
    rest.some(part => ['hant', 'tw', 'hk', 'mo'].includes(part));
  if (code === 'zh' && traditional) {
    return 'zh-Hant';
  }
  return languageName(code) ? code : 'en';
};
