export {createOcr} from './createOcr.js';
export {findLines, mendLines} from './findLines.js';
export {readLabels} from './readLabels.js';
export {readLines} from './readLines.js';
