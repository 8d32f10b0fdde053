export {createOcr} from './createOcr.js';
export {readLabels, readLines} from './readLines.js';
