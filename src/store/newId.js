import {v4} from 'uuid';

// Hermes has no crypto, and these ids only need to differ on one device.
const rng = () => Uint8Array.from({length: 16}, () => Math.random() * 256);

export const newId = () => v4({rng});
