export {Converter} from './Converter/Converter';
export {Onboarding} from './Onboarding/Onboarding';
export {PairPicker} from './PairPicker/PairPicker';
export {StorageGate} from './StorageGate/StorageGate';
