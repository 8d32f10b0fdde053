// The interface speaks English. Another language is a folder with the same keys.
export {default} from './en';
