// Android finds a font by file name and iOS by PostScript name, so the two must agree.
import {readFileSync} from 'node:fs';
import {fromRoot, writeProjectFile} from '../lib/files.mjs';

const WEIGHTS = {Regular: 400, Medium: 500, SemiBold: 600, Bold: 700};

export default () => {
  for (const [face, weight] of Object.entries(WEIGHTS)) {
    const source = fromRoot(
      `node_modules/@expo-google-fonts/poppins/${weight}${face}/Poppins_${weight}${face}.ttf`,
    );
    writeProjectFile(
      `generated/fonts/Poppins-${face}.ttf`,
      readFileSync(source),
    );
  }
};
